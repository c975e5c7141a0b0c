import { trigger } from 'react-native-haptic-feedback';

export const triggerSelectionHaptic = () => trigger('impactLight');
