import type { en } from "./en";

type Message = string | { one: string; other: string };

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Message ? Key : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

/** The dotted path of an English message. A plural message takes a numeric `count`. */
export type MessageKey = KeyPaths<typeof en>;
