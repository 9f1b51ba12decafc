import { startTestServer } from '@aside/server/testing';

const server = await startTestServer();
console.log(server.url);
// The pipe closes when Jest ends, however it ends.
process.stdin.on('end', () => void server.close()).resume();
