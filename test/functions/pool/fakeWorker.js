const { threadId } = require("node:worker_threads");

/** A worker entry that fails as its first file instructs, and otherwise echoes the request. */
module.exports = async function handleWorkerRequest({ files, region }) {
  const contents = files.map((file) => new TextDecoder().decode(file.subarray(0, 32)));
  switch (contents[0]) {
    case "refuse":
      return { error: { code: "corruptFile", message: "The file is corrupt." } };
    case "throw":
      throw new SyntaxError("Cannot parse\n    at CONFIDENTIAL STREET 12");
    case "exit":
      return process.exit(1);
    case "uncaught":
      return new Promise(() => {
        setImmediate(() => {
          throw new Error("Uncaught exception");
        });
      });
    case "loop":
      for (;;);
    default:
      return {
        result: { contents, byteCounts: files.map(({ length }) => length), region, threadId },
      };
  }
};
