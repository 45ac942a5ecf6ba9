import {useState, type ReactElement} from 'react';
import type {PermissionNoticeText} from '../../../src/shared/device';
import {Icon} from '../Icon';

interface NoticeBannerProps {
  notice: PermissionNoticeText;
  /** The banner stays out of the way of our own screens and the settings pages that they open. */
  isHidden: boolean;
  onOpen(): void;
}

export function NoticeBanner({
  notice,
  isHidden,
  onOpen,
}: NoticeBannerProps): ReactElement | null {
  const [isDismissed, setDismissed] = useState(false);
  if (isHidden || isDismissed) {
    return null;
  }
  return (
    <div className="system notice" role="status">
      <Icon name="shield-alert" />
      <button className="notice-content" onClick={onOpen}>
        <b>{notice.title}</b>
        {notice.body}
      </button>
      <button
        aria-label="Dismiss notification"
        onClick={() => setDismissed(true)}>
        <Icon name="close" />
      </button>
    </div>
  );
}
