import { DemoServer } from './demo-server';

/** Seeds the demo once. Each test then runs on a copy. */
export default async function seedDemo() {
  if (process.env.E2E_DEMO_DATA) return;
  const server = await DemoServer.launch();
  await server.stop();
  process.env.E2E_DEMO_DATA = server.data;
  return () => server.discard();
}
