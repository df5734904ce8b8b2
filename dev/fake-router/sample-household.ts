// The numbers come from the ranges that Germany reserves for fiction.

export const OWN_NUMBERS = { family: '23125900', office: '23125901', fax: '23125902' };

export const HOME_PHONES = [
  { name: 'Kitchen', port: 10 },
  { name: 'Living room', port: 11 },
  { name: 'Study', port: 0 },
];

export const KNOWN_PARTIES = {
  anna: { name: 'Anna Weber', number: '01713920042' },
  arne: { name: 'Arne Krüger', number: '03023125104' },
  bakery: { name: 'Bäckerei Groß & Söhne', number: '03023125110' },
  dentist: { name: 'Dental practice', number: '03023125120' },
  deniz: { name: 'Deniz Yilmaz', number: '08999998120' },
  garage: { name: 'Garage', number: '03023125131' },
  grandma: { name: 'Grandma', number: '02214710140' },
  school: { name: 'School office', number: '03023125150' },
};

export const UNKNOWN_NUMBERS = {
  hamburg: '04066969123',
  mobile: '01713920077',
  advertiser: '06990009456',
};
