// Opens the party behind a tapped notification. It caches nothing.

async function openParty(partyId) {
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow(`/?open=${encodeURIComponent(partyId)}`);
  tab.postMessage({ partyId });
  return tab.focus();
}

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openParty(event.notification.data.partyId));
});
