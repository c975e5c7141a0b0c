import { refetchOutdatedDetails } from './details';
import { maintainSocket } from './socket';

export const liveDomain = { sagas: [maintainSocket, refetchOutdatedDetails] };
