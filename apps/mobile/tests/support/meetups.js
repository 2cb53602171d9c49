export function buildPocket(overrides) {
  return {
    id: 'pocket-1',
    name: 'Leeds Pocket',
    city: 'Leeds',
    lat: 53.8,
    lng: -1.55,
    radiusKm: 25,
    memberCount: 24,
    upcomingMeetupCount: 0,
    isMember: false,
    distanceKm: 3.2,
    ...overrides,
  };
}

/** Starts on the Saturday after TODAY. */
export function buildMeetup(overrides) {
  return {
    id: 'meetup-1',
    pocketId: 'pocket-1',
    pocketName: 'Leeds Pocket',
    title: 'Sunrise hike',
    description: '',
    startsAt: '2027-03-13T07:30:00.000Z',
    localDate: '2027-03-13',
    localTime: '07:30',
    timeZone: 'Europe/London',
    utcOffsetMinutes: 0,
    venueName: 'Chevin car park (top)',
    venueAddress: 'York Gate, Otley',
    lat: 53.8925,
    lng: -1.6905,
    capacity: 12,
    attendeeCount: 9,
    status: 'open',
    rsvpStatus: null,
    attendeePreview: [{ id: 'user-2', displayName: 'Tunde O.' }],
    isDeletable: false,
    ...overrides,
  };
}
