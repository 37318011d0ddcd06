// Runs the real core on a file, for development. Each command is a file in ./try.
import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';

type Command = { run(args: string[]): Promise<void> };

async function main([name = '', ...args]: string[]): Promise<void> {
  const commands = readdirSync(join(__dirname, 'try'))
    .map((file) => parse(file).name)
    .filter((command) => !command.includes('.'));
  if (!commands.includes(name)) throw new Error(`Usage: try ${commands.join('|')} FILE ...`);
  // npm runs scripts in the project's root, but paths are meant from where the person typed them.
  process.chdir(process.env.INIT_CWD ?? '.');
  const command: Command = await import(`./try/${name}.ts`);
  await command.run(args);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
