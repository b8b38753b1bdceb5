import {readdirSync, readFileSync} from 'node:fs';
import * as v from 'valibot';
import {parse} from 'yaml';

export interface Problem {
  file: string;
  field: string;
  message: string;
}

export type Report = (field: string, message: string) => void;

export const reporterFor =
  (file: string, problems: Problem[]): Report =>
  (field, message) => {
    problems.push({file, field, message});
  };

export const yamlNamesIn = (dir: string): string[] =>
  readdirSync(dir)
    .filter((name) => name.endsWith('.yaml'))
    .sort();

export const readYaml = <Schema extends v.GenericSchema>(
  file: string,
  schema: Schema,
  report: Report,
): v.InferOutput<Schema> | undefined => {
  let document: unknown;
  try {
    document = parse(readFileSync(file, 'utf8'));
  } catch (error) {
    report('YAML', String(error).split('\n')[0] ?? '');
    return undefined;
  }
  const result = v.safeParse(schema, document);
  result.issues?.forEach((issue) => report(v.getDotPath(issue) ?? 'file', issue.message));
  return result.success ? result.output : undefined;
};
