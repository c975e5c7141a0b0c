const createSecretHeaders = ({ secret }) => ({
  headers: { 'X-Install-Secret': secret },
});

/**
 * @param {{ id: string, secret: string }} install
 * @param {Omit<import('./schema').components['schemas']['DeviceRequest'], 'installId'>} device
 * @returns {Promise<import('./schema').components['schemas']['DeviceRegistration']>}
 */
export async function registerDevice(api, install, device) {
  const body = { installId: install.id, ...device };
  return (await api.post('/devices', body, createSecretHeaders(install))).data;
}

export async function unregisterDevice(api, install) {
  await api.delete(`/devices/${install.id}`, createSecretHeaders(install));
}
