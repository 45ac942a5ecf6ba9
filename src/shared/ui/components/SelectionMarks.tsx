import type {ReactElement} from 'react';
import {Icon} from './Icon';

/** A mark is decorative: the row or card around it has the role and `aria-checked`. */
interface MarkProps {
  isChecked: boolean;
}

export function CheckboxMark({isChecked}: MarkProps): ReactElement {
  return isChecked ? (
    <Icon name="checkbox-marked" color="primary" />
  ) : (
    <Icon name="checkbox-blank-outline" color="outline" />
  );
}

export function RadioMark({isChecked}: MarkProps): ReactElement {
  return isChecked ? (
    <Icon name="radiobox-marked" color="primary" />
  ) : (
    <Icon name="radiobox-blank" color="outline" />
  );
}
