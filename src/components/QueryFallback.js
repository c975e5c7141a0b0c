import { useTranslation } from 'react-i18next';
import { MessageView, RowPlaceholders } from './ui';

/** What stands in for a query that has no data: placeholders, or the reason and a retry. */
export function QueryFallback({ query, placeholderShape }) {
  const { t } = useTranslation();
  if (query.status === 'loading') {
    return <RowPlaceholders shape={placeholderShape} />;
  }
  const action = { title: t('retry'), onPress: query.refresh };
  if (query.status === 'offline') {
    return (
      <MessageView
        icon="cloud-off-outline"
        title={t('query.offlineTitle')}
        hint={t('query.offlineHint')}
        action={action}
      />
    );
  }
  if (query.isNotFound) {
    return (
      <MessageView
        icon="calendar-remove-outline"
        title={t('query.notFound')}
        hint={t('query.notFoundHint')}
      />
    );
  }
  return (
    <MessageView
      icon="alert-circle-outline"
      title={t('query.unavailable')}
      hint={t('query.unavailableHint')}
      action={action}
    />
  );
}
