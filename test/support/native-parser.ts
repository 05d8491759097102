import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

export type { SgNode };

// The addon keeps only the first registration in a process, and Jest runs many files in each.
registerDynamicLanguage({ swift, kotlin });

export function parseNativeSource(language: 'swift' | 'kotlin', source: string) {
  return parse(language, source).root();
}
