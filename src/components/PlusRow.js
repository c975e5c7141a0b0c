import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { selectIsPlusActive } from '../store/plus/slice';
import { createStylesHook, corners } from '../theme';
import { Glyph, MenuRow } from './ui';

export function PlusRow() {
  const { t } = useTranslation('plus');
  const styles = useStyles();
  const navigation = useNavigation();
  const isActive = useSelector(selectIsPlusActive);
  return (
    <MenuRow
      title={t('name')}
      subtitle={t(isActive ? 'active' : 'rowHint')}
      leading={
        <View style={styles.icon}>
          <Glyph
            name={isActive ? 'check-decagram' : 'lightning-bolt'}
            size={22}
            color="accentForeground"
          />
        </View>
      }
      onPress={() => navigation.navigate('Plus')}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  icon: {
    width: 40,
    height: 40,
    borderRadius: corners.pill,
    backgroundColor: colors.accent,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
