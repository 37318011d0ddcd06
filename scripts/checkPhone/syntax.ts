import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { filesIn, read, type Check } from './project';

registerDynamicLanguage({ kotlin, swift });

/** Tree-sitter marks what it cannot parse as an error, and fills a gap with an empty token. */
function faults(node: SgNode): SgNode[] {
  const isGap = node.isLeaf() && !node.isNamed() && node.text() === '';
  return node.kind() === 'ERROR' || isGap ? [node] : node.children().flatMap(faults);
}

export const checkSyntax: Check = (root) =>
  ['ios', 'android', 'modules']
    .flatMap((folder) => filesIn(root, folder, /\.(swift|kt)$/))
    .flatMap((path) =>
      faults(parse(path.endsWith('.kt') ? 'kotlin' : 'swift', read(root, path)).root()).map(
        (fault) => `${path}:${fault.range().start.line + 1} does not parse`,
      ),
    );
