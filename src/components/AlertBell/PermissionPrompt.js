import { MessageView } from '../ui';
import { usePermissionPrompt } from './usePermissionPrompt';

export function PermissionPrompt() {
  return <MessageView {...usePermissionPrompt()} />;
}
