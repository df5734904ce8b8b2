import { nodeCrypto, nodeSockets } from '../../dev/node/node-transport';
import { runScript } from '../run-script';
import { inspectRouter } from './inspect-router';

runScript(async () => {
  const resource = await inspectRouter(
    { sockets: nodeSockets, crypto: nodeCrypto },
    process.argv.slice(2),
    process.env.ROUTER_PASSWORD,
  );
  console.log(JSON.stringify(resource, undefined, 2));
});
