import { useEffect, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { FilterChip, ModalSheet, ListHeading } from '../src/components/ui';
import { useServices } from '../src/services/context';
import { foregroundChanged } from '../src/store/device/slice';
import {
  createStylesHook,
  GUTTER,
  MIN_TOUCH_SIZE,
  corners,
  spacing,
  textVariants,
} from '../src/theme';
import { BILLING_OUTCOMES } from './fakeBilling';
import { IDENTITY_OUTCOMES } from './fakeIdentity';
import { PUSH_OUTCOMES } from './fakePush';
import {
  DEFAULT_OPTIONS,
  readStandInOptions,
  saveStandInOptions,
} from './standInOptions';

const OUTCOME_GROUPS = [
  { option: 'identityOutcome', title: 'Sign-in', outcomes: IDENTITY_OUTCOMES },
  { option: 'billingOutcome', title: 'Billing', outcomes: BILLING_OUTCOMES },
  { option: 'pushOutcome', title: 'Push', outcomes: PUSH_OUTCOMES },
];

/** The development server accepts an identifier: lower-case letters, digits and hyphens. */
const sanitizeUsername = text =>
  text.toLowerCase().replace(/^-|[^a-z0-9-]/g, '');

/** Switches the stand-ins' outcomes. It draws nothing until `subscribeToRequests` opens it. */
export function DevelopmentMenu({ subscribeToRequests }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { storage } = useServices();
  const [options, setOptions] = useState(null);

  useEffect(
    () =>
      subscribeToRequests(async () =>
        setOptions(await readStandInOptions(storage)),
      ),
    [subscribeToRequests, storage],
  );
  if (!options) {
    return null;
  }

  const closeMenu = async () => {
    await saveStandInOptions(storage, {
      ...options,
      username: options.username || DEFAULT_OPTIONS.username,
    });
    setOptions(null);
    // The app rereads the entitlement and the permission on each return to the foreground.
    dispatch(foregroundChanged(true));
  };

  return (
    <ModalSheet isOpen title="Development" onClose={closeMenu}>
      <ListHeading title="Test user and store account" />
      <TextInput
        aria-label="Test user"
        value={options.username}
        onChangeText={text =>
          setOptions({ ...options, username: sanitizeUsername(text) })
        }
        autoCapitalize="none"
        autoCorrect={false}
        maxLength={60}
        style={styles.input}
      />
      {OUTCOME_GROUPS.map(({ option, title, outcomes }) => (
        <View key={option}>
          <ListHeading title={title} />
          <View style={styles.chips}>
            {outcomes.map(outcome => (
              <FilterChip
                key={outcome}
                title={outcome}
                label={`${title}: ${outcome}`}
                isSelected={options[option] === outcome}
                onPress={() => setOptions({ ...options, [option]: outcome })}
              />
            ))}
          </View>
        </View>
      ))}
    </ModalSheet>
  );
}

const useStyles = createStylesHook(colors => ({
  input: {
    ...textVariants.item.style,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: GUTTER,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: corners.control,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
  },
  chips: {
    paddingHorizontal: GUTTER,
    paddingBottom: spacing.md,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
}));
