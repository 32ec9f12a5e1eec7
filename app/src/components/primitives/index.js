export { BareText, BareView } from './Bare';
export { Button, IconButton } from './Button';
export { Field, FieldError, FieldFrame } from './Field';
export { Panel, RuledRow, Tag } from './Panel';
export { Pills, SubPills } from './Pills';
export { Sheet } from './Sheet';
export { EmptyState, ErrorState, Loading, NotUpdating, QueryState } from './States';
export { Text } from './Text';
export { Touchable } from './Touchable';
