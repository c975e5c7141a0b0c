import { createNavigationContainerRef } from '@react-navigation/native';

/** Navigates from outside a screen, such as on a notification tap. */
export const navigationRef = createNavigationContainerRef();
