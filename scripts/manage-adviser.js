import { runOperatorScript } from './lib/run-operator-script.js';

const USAGE = `Usage: GCLOUD_PROJECT=<project> node scripts/manage-adviser.js <command>
  list                                                  advisers and their client counts
  grant <user id>                                       grant the role; waiting clients are assigned
  remove <user id>                                      remove the role; the clients are reassigned
  reassign <Profile/user id | Company/id> <adviser id>  move one client`;

const COMMANDS = {
  list: {
    argumentPattern: /^$/,
    async run({ listAdviserLoads }) {
      const loads = await listAdviserLoads();
      const lines = loads.map(
        ({ id, displayName, clientCount }) => `${id}\t${clientCount}\t${displayName ?? ''}`,
      );
      return ['id\tusers\tname', ...lines].join('\n');
    },
  },
  grant: {
    argumentPattern: /^[\w-]+$/,
    async run({ grantAdviserRole }, userId) {
      await grantAdviserRole(userId);
      return `${userId} is an adviser`;
    },
  },
  remove: {
    argumentPattern: /^[\w-]+$/,
    async run({ removeAdviserRole }, userId) {
      const clientCount = await removeAdviserRole(userId);
      return `${userId} is not an adviser; ${clientCount} clients were reassigned or now wait`;
    },
  },
  reassign: {
    argumentPattern: /^(Profile|Company)\/[\w-]+ [\w-]+$/,
    async run({ reassignClient }, clientPath, advisorId) {
      await reassignClient(clientPath, advisorId);
      return `${clientPath} is assigned to ${advisorId}`;
    },
  },
};

await runOperatorScript(async () => {
  const [commandName, ...commandArguments] = process.argv.slice(2);
  const command = COMMANDS[commandName];
  if (!command?.argumentPattern.test(commandArguments.join(' '))) throw new Error(USAGE);
  const advisers = await import('../functions/src/advisers/index.js');
  console.log(await command.run(advisers, ...commandArguments));
});
