import type { Push } from './push';

/** Push with no vendor attached: it registers nowhere and receives no message. */
export const noVendorPush: Push = {
  register: async () => undefined,
  onMessage: () => () => undefined,
};
