/**
 * @param {import('./schema').components['schemas']['ReminderTargets']} targets
 * @returns {Promise<import('./schema').components['schemas']['EventList']>}
 */
export async function fetchReminderEvents(api, targets) {
  return (await api.post('/reminders/events', targets)).data;
}
