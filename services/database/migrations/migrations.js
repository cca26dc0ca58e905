// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_create_tables.sql';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
// 5ed98bba17b9a61e3614e82b4186be47d8ab2851
