import {
  generateSQLiteDrizzleJson,
  generateSQLiteMigration,
} from "drizzle-kit/api";

import drizzleConfig from "@/drizzle.config";
import { openUserDatabase } from "@/services/authentication/userStorage";
import { openDatabase } from "@/services/database/database";
import migrations from "@/services/database/migrations/migrations";
import { getUnsentItems } from "@/services/database/queries/outboxItems";
import { getProfile } from "@/services/database/queries/users";
import type { SqliteConnection } from "@/services/device/interfaces/sqliteDriver";
import { createFakeSqliteDriver } from "@/test/fakeAdapters/sqliteDriver";
import { createPhoneWithUnsentEdit } from "@/test/support/outbox";
import { createPhone, createServerUser } from "@/test/support/phone";
import { loadSchemaExports } from "@/test/support/schema";

// Sorted by name, because a migration appends a column wherever the schema declares it.
const SCHEMA_QUERIES = [
  `select tables.name, columns.name, columns.type, columns."notnull", columns.dflt_value, columns.pk
   from sqlite_schema tables, pragma_table_info(tables.name) columns
   where tables.type = 'table' and tables.name != '__drizzle_migrations' order by 1, 2`,
  "select sql from sqlite_schema where type = 'index' and sql is not null order by 1",
];
const LATER_STATEMENTS = [
  "alter table users add later_column text",
  "alter table outbox_items add later_column text",
];

afterEach(() => jest.restoreAllMocks());

function openEmptyConnection(): Promise<SqliteConnection> {
  return createFakeSqliteDriver().openDatabase("empty.db");
}

function getSchemaDefinitions(connection: SqliteConnection) {
  return SCHEMA_QUERIES.flatMap((query) => connection.selectValues(query, []));
}

async function generateSchemaStatements() {
  return generateSQLiteMigration(
    await generateSQLiteDrizzleJson({}),
    await generateSQLiteDrizzleJson(
      loadSchemaExports(),
      undefined,
      drizzleConfig.casing,
    ),
  );
}

/** Appends a migration to the bundled ones, as an update of the app would. */
function addMigration(statements: string[]) {
  const { entries } = migrations.journal;
  const entry = {
    ...entries.at(-1),
    idx: 9999,
    when: entries.at(-1).when + 1,
    tag: "later",
  };
  jest.replaceProperty(migrations.journal, "entries", [...entries, entry]);
  const sqlByName = {
    ...migrations.migrations,
    m9999: statements.join("--> statement-breakpoint"),
  };
  jest.replaceProperty(migrations, "migrations", sqlByName);
}

test("the migrations create the tables and indexes of the drizzle schema", async () => {
  const expectedConnection = await openEmptyConnection();
  for (const statement of await generateSchemaStatements()) {
    expectedConnection.executeStatement(statement, []);
  }
  const connection = await openEmptyConnection();

  await openDatabase(connection);

  expect(getSchemaDefinitions(connection)).toEqual(
    getSchemaDefinitions(expectedConnection),
  );
});

test("the journal's timestamps increase, since drizzle skips a migration older than the last one applied", () => {
  const timestamps = migrations.journal.entries.map((entry) => entry.when);

  expect(timestamps).toEqual([...new Set(timestamps)].sort((a, b) => a - b));
});

test("a later migration keeps the stored rows", async () => {
  const phone = await createPhoneWithUnsentEdit("Claire Martin");

  addMigration(LATER_STATEMENTS);
  await phone.restartApp();

  expect(
    phone.session.database.all("select display_name, later_column from users"),
  ).toEqual([{ display_name: "Claire Martin", later_column: null }]);
});

test("an item queued before a later migration is sent after it", async () => {
  const phone = await createPhoneWithUnsentEdit("Claire Martin");

  addMigration(LATER_STATEMENTS);
  await phone.restartApp();
  await phone.setConnected(true);

  expect((await phone.user.api.get("/me")).data.displayName).toBe(
    "Claire Martin",
  );
  expect(getUnsentItems(phone.session.database)).toEqual([]);
});

test("an item queued under the first release's schema is sent after the upgrade", async () => {
  const phone = createPhone();
  const user = await createServerUser(phone.server);
  const firstJournal = jest.replaceProperty(
    migrations.journal,
    "entries",
    migrations.journal.entries.slice(0, 1),
  );
  (await openUserDatabase(phone.adapters, user.id)).run(
    `insert into outbox_items (queue, kind, entity_key, parent_keys, is_creation, payload, media_keys, summary, created_at)
     values ('default', 'updateProfile', 'profile', '[]', 0, '{"displayName":"Claire Martin"}', '[]', '', '2027-01-08T08:00:00.000Z')`,
  );
  firstJournal.restore();

  await phone.signIn(user);

  expect((await user.api.get("/me")).data.displayName).toBe("Claire Martin");
});

test("a migration that fails halfway is rolled back", async () => {
  const phone = await createPhoneWithUnsentEdit("Claire Martin");
  const [connection] = phone.adapters.sqliteDriver.connections.values();

  addMigration([
    "delete from outbox_items",
    "delete from users",
    "invalid statement",
  ]);
  await expect(openDatabase(connection)).rejects.toThrow();

  expect(getProfile(phone.session.database).displayName).toBe("Claire Martin");
  expect(getUnsentItems(phone.session.database)).toHaveLength(1);
});
