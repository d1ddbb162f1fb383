import { emulators } from "../../firebase.test.json";

// The project and ports differ from those of `npm run dev`, so both can run at once.
export const PROJECT_ID = "demo-plumslip-test";

const { host, port } = emulators.functions;
export const FUNCTION_URL = `http://${host}:${port}/${PROJECT_ID}/us-central1/extractDocument`;
