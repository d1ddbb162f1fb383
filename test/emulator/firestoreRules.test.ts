import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from "firebase/firestore";

import { PROJECT_ID } from "./emulatorProject";

const USER_ID = "user-1";
const USER_PATH = `users/${USER_ID}`;

let environment;

beforeAll(async () => {
  // The SDK would log each expected refusal.
  setLogLevel("silent");
  environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
  await environment.withSecurityRulesDisabled((context) =>
    setDoc(doc(context.firestore(), USER_PATH), { ownerId: USER_ID }),
  );
});

afterAll(() => environment.cleanup());

describe.each([
  ["signed out", () => environment.unauthenticatedContext()],
  ["signed in", () => environment.authenticatedContext(USER_ID)],
])("a client that is %s", (_state, createContext) => {
  test.each([
    ["read a document", (database) => getDoc(doc(database, USER_PATH))],
    ["list a collection", (database) => getDocs(collection(database, "users"))],
    [
      "create a nested document",
      (database) => setDoc(doc(database, USER_PATH, "expenses/1"), { ownerId: USER_ID }),
    ],
    ["delete a document", (database) => deleteDoc(doc(database, USER_PATH))],
    [
      "write an entitlement",
      (database) => setDoc(doc(database, "entitlements", USER_ID), { tier: "pro" }),
    ],
    ["write a role", (database) => updateDoc(doc(database, USER_PATH), { role: "admin" })],
  ])("cannot %s", async (_name, runOperation) => {
    await expect(runOperation(createContext().firestore())).rejects.toMatchObject({
      code: "permission-denied",
    });
  });
});
