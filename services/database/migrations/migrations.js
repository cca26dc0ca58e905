// This file is required for Expo/React Native SQLite migrations - https://orm.drizzle.team/quick-sqlite/expo

import journal from './meta/_journal.json';
import m0000 from './0000_create_tables.sql';

  export default {
    journal,
    migrations: {
      m0000
    }
  }
// 2461f0d514d43b1fcba0bab7f4dc304f77d08ddd
