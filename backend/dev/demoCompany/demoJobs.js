/**
 * One client, property and proposal each. `steps` maps each step that has
 * happened to its age in days, in order. A service names a starter price item,
 * and is linked to the shapes that carry the item's label, or to `shapeName`.
 */
export const DEMO_JOBS = [
  {
    client: { name: 'Helen Okafor', phone: '(614) 555-0118' },
    address: '1433 Oak Ridge Dr',
    services: [{ name: 'Sod', shapeName: 'Front lawn' }, { name: 'Delivery' }],
    steps: {
      draft: 158,
      send: 158,
      view: 157,
      accept: 155,
      invoice: 146,
      payByCheck: 139,
    },
  },
  {
    client: { name: 'Birchwood Rentals', phone: '(614) 555-0163' },
    address: '47 Maple St',
    services: [
      { name: 'Mulch' },
      { name: 'Steel edging' },
      { name: 'Cleanup', qty: 6 },
    ],
    steps: {
      draft: 128,
      send: 127,
      view: 127,
      accept: 124,
      invoice: 116,
      payByCheck: 108,
    },
  },
  {
    client: { name: 'Tom and Priya Raman', phone: '(614) 555-0127' },
    address: '30 Cedar Ct',
    services: [
      { name: 'Pavers', shapeName: 'Patio' },
      { name: 'Gravel base', shapeName: 'Patio' },
      { name: 'Labor', qty: 32 },
    ],
    steps: {
      draft: 101,
      send: 101,
      view: 100,
      accept: 96,
      invoice: 82,
      payByCheck: 76,
    },
  },
  {
    client: { name: 'Luis Fernández', phone: '(614) 555-0191' },
    address: '1511 Oak Ridge Dr',
    services: [
      { name: 'Shrubs', shapeName: 'Front bed' },
      { name: 'Tree', qty: 3 },
    ],
    steps: {
      draft: 66,
      send: 66,
      view: 66,
      accept: 63,
      invoice: 52,
      payByCheck: 45,
    },
  },
  {
    client: { name: 'Willow Bend Rentals', phone: '(614) 555-0175' },
    address: '83 Maple St',
    services: [
      { name: 'River rock' },
      { name: 'Steel edging' },
      { name: 'Haul-away', qty: 4 },
    ],
    note: 'Left a message about the open invoice. Their bookkeeper is back Monday.',
    steps: { draft: 58, send: 58, view: 56, accept: 54, invoice: 47 },
  },
  {
    client: {
      name: 'Grace Parsonage',
      phone: '(614) 555-0109',
      isTaxExempt: true,
    },
    address: '59 Maple St',
    services: [
      { name: 'Aeration' },
      { name: 'Overseeding' },
      { name: 'Cleanup', qty: 12 },
    ],
    steps: {
      draft: 24,
      send: 24,
      view: 23,
      accept: 21,
      invoice: 16,
      payPartInCash: 15,
    },
  },
  {
    client: { name: 'Walter Brandt', phone: '(614) 555-0134' },
    address: '95 Maple St',
    services: [{ name: 'New lawn from seed' }, { name: 'Topsoil' }],
    steps: { draft: 12, send: 12, view: 10, decline: 4 },
  },
  {
    client: { name: 'Nadia Haddad', phone: '(614) 555-0186' },
    address: '11 Cedar Ct',
    services: [
      { name: 'Perennials', shapeName: 'Front bed' },
      { name: 'Mulch' },
    ],
    steps: { draft: 8, send: 8, view: 7, accept: 6, invoice: 3, payByCheck: 1 },
  },
  {
    client: { name: 'Maple Street Duplex', phone: '(614) 555-0152' },
    address: '77 Maple St',
    services: [{ name: 'Overseeding' }, { name: 'Cleanup', qty: 3 }],
    steps: { draft: 3 },
  },
  {
    client: { name: 'June Nakamura', phone: '(614) 555-0147' },
    address: '1503 Oak Ridge Dr',
    services: [{ name: 'Sod', shapeName: 'Front lawn' }, { name: 'Cut edge' }],
    steps: { draft: 2.5, send: 2.5, view: 2, accept: 0.5 },
  },
  {
    client: { name: 'Oak Ridge HOA', phone: '(614) 555-0142' },
    address: '1420 Oak Ridge Dr',
    services: [{ name: 'Large-area mowing' }, { name: 'Mulch' }],
    note: 'Board meets Thursday. Wants the pond edge priced separately.',
    steps: { draft: 2, send: 1 },
  },
  {
    client: { name: 'Cedar Court Residence', phone: '(614) 555-0113' },
    address: '18 Cedar Ct',
    services: [
      { name: 'Sod', shapeName: 'Back lawn', unitCost: 1.05 },
      { name: 'Mulch', unitCost: 48 },
      { name: 'Steel edging', unitCost: 5.2 },
      { name: 'Mowing', isOptional: true },
    ],
    proposal: { discount: 150, depositPct: 25 },
    steps: { draft: 0.2, send: 0.1, view: 0.01 },
  },
];
