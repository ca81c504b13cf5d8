import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swiftLanguage from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

const SWIFT_DIRECTORY = path.join(__dirname, '../../modules/alarm-clock/ios');

registerDynamicLanguage({ swift: swiftLanguage });

export const SWIFT_FILE_NAMES = readdirSync(SWIFT_DIRECTORY).filter((name) => name.endsWith('.swift'));

export function readSwiftFile(fileName: string): string {
  return readFileSync(path.join(SWIFT_DIRECTORY, fileName), 'utf8');
}

function listNodes(node: SgNode): SgNode[] {
  return [node, ...node.children().flatMap(listNodes)];
}

/** Returns the line and text of each syntax error. The parser represents a missing token as an empty node. */
export function listSyntaxErrors(source: string): string[] {
  return listNodes(parse('swift', source).root())
    .filter((node) => node.kind() === 'ERROR' || node.text() === '')
    .map((node) => `line ${node.range().start.line + 1}: ${node.text() || `missing ${node.kind()}`}`);
}

/** Returns the sorted names of the stored properties of the struct `structName`, which are its JSON keys. */
export function listStoredProperties(fileName: string, structName: string): string[] {
  const struct = parse('swift', readSwiftFile(fileName))
    .root()
    .find({ rule: { kind: 'class_declaration', has: { field: 'name', regex: `^${structName}$` } } });
  if (!struct) throw new Error(`${fileName} declares no struct ${structName}`);
  const members: SgNode[] = struct.field('body')?.children() ?? [];
  return members
    .filter((member) => member.kind() === 'property_declaration' && !member.field('computed_value'))
    .map((member) => member.field('name')?.text() ?? '')
    .sort();
}
