import type { AndroidSymbol, SFSymbol } from 'expo-symbols';

type SymbolNames = { ios: SFSymbol; android: AndroidSymbol; web: AndroidSymbol };

const createIcon = (ios: SFSymbol, material: AndroidSymbol): SymbolNames => ({
  ios,
  android: material,
  web: material,
});

export const ICONS = {
  add: createIcon('plus', 'add'),
  arrangement: createIcon('square.3.layers.3d', 'stacks'),
  back: createIcon('chevron.left', 'chevron_left'),
  bestFit: createIcon('sparkles', 'auto_awesome'),
  blocker: createIcon('exclamationmark.circle', 'error'),
  board: createIcon('rectangle.split.3x1', 'view_kanban'),
  box: createIcon('shippingbox', 'package_2'),
  budget: createIcon('banknote', 'payments'),
  category: createIcon('tag', 'sell'),
  check: createIcon('checkmark', 'check'),
  checklist: createIcon('checklist', 'checklist'),
  clear: createIcon('xmark.circle.fill', 'cancel'),
  close: createIcon('xmark', 'close'),
  copy: createIcon('doc.on.doc', 'content_copy'),
  customBox: createIcon('ruler', 'straighten'),
  delete: createIcon('trash', 'delete'),
  dragHandle: createIcon('line.3.horizontal', 'drag_handle'),
  duplicate: createIcon('plus.square.on.square', 'library_add'),
  export: createIcon('square.and.arrow.up', 'upload'),
  forward: createIcon('chevron.right', 'chevron_right'),
  fragile: createIcon('wineglass', 'wine_bar'),
  handedOff: createIcon('box.truck', 'local_shipping'),
  import: createIcon('square.and.arrow.down', 'download'),
  lock: createIcon('lock', 'lock'),
  more: createIcon('ellipsis', 'more_horiz'),
  moveDown: createIcon('arrow.down', 'arrow_downward'),
  moveUp: createIcon('arrow.up', 'arrow_upward'),
  next: createIcon('arrow.right', 'arrow_forward'),
  packet: createIcon('doc.text', 'description'),
  planning: createIcon('pencil', 'edit'),
  repeat: createIcon('repeat', 'repeat'),
  reset: createIcon('arrow.counterclockwise', 'refresh'),
  search: createIcon('magnifyingglass', 'search'),
  select: createIcon('chevron.up.chevron.down', 'unfold_more'),
  settings: createIcon('gearshape', 'settings'),
  subtract: createIcon('minus', 'remove'),
  success: createIcon('checkmark.circle', 'check_circle'),
  undo: createIcon('arrow.uturn.backward', 'undo'),
  unknown: createIcon('questionmark.circle', 'help'),
  warning: createIcon('exclamationmark.triangle', 'warning'),
  weight: createIcon('scalemass', 'weight'),
};

export type IconName = keyof typeof ICONS;
