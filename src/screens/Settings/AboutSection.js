import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  MenuRow,
  ModalSheet,
  Panel,
  ListHeading,
  RowDivider,
  ThemedText,
} from '../../components/ui';
import { config } from '../../config';
import { GUTTER, spacing } from '../../theme';

/** `topic` is a translation group with a `title` and `paragraphs`. */
function TopicRow({ topic, icon }) {
  const { t } = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  const { title, paragraphs } = t(topic, { returnObjects: true });
  return (
    <>
      <MenuRow icon={icon} title={title} onPress={() => setIsOpen(true)} />
      <ModalSheet
        isOpen={isOpen}
        title={title}
        onClose={() => setIsOpen(false)}
      >
        {Object.entries(paragraphs).map(([key, paragraph]) => (
          <ThemedText key={key} variant="paragraph" style={styles.paragraph}>
            {paragraph}
          </ThemedText>
        ))}
      </ModalSheet>
    </>
  );
}

export function AboutSection() {
  const { t } = useTranslation('settings');
  return (
    <>
      <ListHeading title={t('about')} />
      <Panel>
        <TopicRow topic="privacy" icon="shield-lock-outline" />
        <RowDivider />
        <TopicRow topic="credits" icon="database-outline" />
        <RowDivider />
        <MenuRow
          icon="information-outline"
          title={t('version')}
          value={config.version}
        />
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: GUTTER, paddingVertical: spacing.sm },
});
