// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_create_tables.sql';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
// 19ea84f35bbb4a507b1708dca74cd060941d2d05
