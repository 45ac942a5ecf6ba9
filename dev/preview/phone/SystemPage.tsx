import type {PropsWithChildren, ReactElement} from 'react';

export function SystemPage({children}: PropsWithChildren): ReactElement {
  return (
    <div className="system layer padded page">
      <div className="page-content">{children}</div>
    </div>
  );
}
