const SHOP = 0;
const STOCK_ROOM = 1;
const HOUSE = 2;
const FARMLAND = 3;

const SHOP_PHOTOS = [
  {section: 'business', scene: SHOP},
  {section: 'business', scene: STOCK_ROOM},
];
const HOME_PHOTO = {section: 'residence', scene: HOUSE};
const MORTGAGE_PHOTOS = [
  {section: 'mortgage', scene: HOUSE, collateral: true},
  {section: 'mortgage', scene: FARMLAND, collateral: true},
];

/** Fictional borrowers. `status` is reached through the real transitions, after `visits`. */
export const DEMO_CASES = [
  {
    status: 'assigned',
    fields: {
      dealNumber: 'DL-2027-0163',
      borrowerName: 'Meera Tailoring Works',
      borrowerPhone: '+919845010163',
      expectedAddress: '27 Temple Street, Malleshwaram, Bengaluru',
      expectedLat: 13.0031,
      expectedLng: 77.5712,
      loanAmount: '350000',
      ratePct: '13.5',
      tenureMonths: 36,
    },
    visits: [],
  },
  {
    status: 'assigned',
    fields: {
      dealNumber: 'DL-2027-0165',
      borrowerName: 'Imran Auto Spares',
      borrowerPhone: '+919845010165',
      expectedAddress: '112 Lalbagh Fort Road, Kalasipalya, Bengaluru',
      expectedLat: 12.9552,
      expectedLng: 77.5793,
      loanAmount: '600000',
      ratePct: '12.75',
      tenureMonths: 48,
    },
    visits: [],
  },
  {
    status: 'assigned',
    fields: {
      dealNumber: 'DL-2027-0168',
      borrowerName: 'Lakeview Guest House',
      borrowerPhone: '+919845010168',
      expectedAddress: '5, 3rd Cross, Kengeri Satellite Town, Bengaluru',
      expectedLat: 12.9177,
      expectedLng: 77.4838,
      loanAmount: '2500000',
      ratePct: '9.25',
      tenureMonths: 180,
    },
    visits: [],
  },
  {
    status: 'in_progress',
    fields: {
      dealNumber: 'DL-2027-0157',
      borrowerName: 'Annapurna Dairy',
      borrowerPhone: '+919845010157',
      expectedAddress: 'Survey 48, Hesaraghatta Main Road, Bengaluru',
      expectedLat: 13.0827,
      expectedLng: 77.5009,
      loanAmount: '850000',
      ratePct: '11.5',
      tenureMonths: 60,
    },
    visits: [
      {
        hoursAgo: 2,
        durationS: 748,
        distanceM: 150,
        photos: [
          ...SHOP_PHOTOS,
          {section: 'business', scene: FARMLAND},
          ...MORTGAGE_PHOTOS,
        ],
        documentTitle: 'Milk supply agreement',
        sessionFields: {
          notes: 'Counted 14 cattle. The chiller is new and in use.',
        },
      },
    ],
  },
  {
    status: 'rework',
    reworkNotes:
      'Stock room photo is too dark. Please retake it in daylight and attach the latest electricity bill.',
    fields: {
      dealNumber: 'DL-2027-0142',
      borrowerName: 'Kaveri Textiles',
      borrowerPhone: '+919845012345',
      expectedAddress: '14 Weavers Lane, Gandhi Bazaar, Bengaluru',
      expectedLat: 12.9452,
      expectedLng: 77.5713,
      loanAmount: '1200000',
      ratePct: '12',
      tenureMonths: 48,
    },
    visits: [
      {hoursAgo: 73, durationS: 412, distanceM: 35, photos: SHOP_PHOTOS},
    ],
  },
  {
    status: 'completed',
    fields: {
      dealNumber: 'DL-2027-0151',
      borrowerName: 'Sri Ganesh Provisions',
      borrowerPhone: '+919845010151',
      expectedAddress: '63 Market Road, Yelahanka Old Town, Bengaluru',
      expectedLat: 13.1007,
      expectedLng: 77.5963,
      loanAmount: '450000',
      ratePct: '14',
      tenureMonths: 36,
    },
    visits: [
      {
        hoursAgo: 23,
        durationS: 365,
        distanceM: 60,
        photos: [...SHOP_PHOTOS, HOME_PHOTO],
        documentTitle: 'Trade licence',
      },
    ],
  },
  {
    status: 'completed',
    fields: {
      dealNumber: 'DL-2027-0149',
      borrowerName: 'Cooke Town Pharmacy',
      borrowerPhone: '+919845010149',
      expectedAddress: '9 Wheeler Road, Cooke Town, Bengaluru',
      expectedLat: 13.0025,
      expectedLng: 77.6236,
      loanAmount: '1800000',
      ratePct: '9.75',
      tenureMonths: 120,
    },
    visits: [
      {
        hoursAgo: 26,
        durationS: 290,
        distanceM: 340,
        photos: [HOME_PHOTO, MORTGAGE_PHOTOS[0]],
      },
    ],
  },
  {
    status: 'forwarded',
    fields: {
      dealNumber: 'DL-2027-0138',
      borrowerName: 'Nandi Poultry Farm',
      borrowerPhone: '+919845010138',
      expectedAddress: 'Survey 112, Nandi Hills Road, Devanahalli',
      expectedLat: 13.2846,
      expectedLng: 77.7012,
      loanAmount: '1500000',
      ratePct: '11',
      tenureMonths: 84,
    },
    visits: [
      {
        hoursAgo: 50,
        durationS: 655,
        distanceM: 820,
        photos: [
          ...MORTGAGE_PHOTOS,
          {section: 'business', scene: STOCK_ROOM, source: 'gallery'},
        ],
        documentTitle: 'Land record extract',
        sessionFields: {
          notes: 'The sheds are behind the lake, away from the postal address.',
          audioGaps: [{offsetMs: 184_000, durationMs: 42_000, reason: 'call'}],
        },
      },
    ],
  },
  {
    status: 'forwarded',
    fields: {
      dealNumber: 'DL-2027-0135',
      borrowerName: 'Farida Bakery',
      borrowerPhone: '+919845010135',
      expectedAddress: '41 Mosque Road, Frazer Town, Bengaluru',
      expectedLat: 12.9982,
      expectedLng: 77.6141,
      loanAmount: '275000',
      ratePct: '14.5',
      tenureMonths: 24,
    },
    visits: [
      {hoursAgo: 97, durationS: 248, distanceM: 20, photos: SHOP_PHOTOS},
    ],
  },
  {
    status: 'accepted',
    fields: {
      dealNumber: 'DL-2027-0121',
      borrowerName: 'Venkatesh Hardware',
      borrowerPhone: '+919845010121',
      expectedAddress: '208 Magadi Main Road, Vijayanagar, Bengaluru',
      expectedLat: 12.9759,
      expectedLng: 77.5371,
      loanAmount: '900000',
      ratePct: '12.25',
      tenureMonths: 60,
    },
    visits: [
      {
        hoursAgo: 170,
        durationS: 331,
        distanceM: 85,
        photos: [...SHOP_PHOTOS, HOME_PHOTO],
      },
    ],
  },
];

/** Returns the demo case of `borrowerName`, for tests that seed only the cases that they use. */
export const getDemoCase = borrowerName =>
  DEMO_CASES.find(({fields}) => fields.borrowerName === borrowerName);
