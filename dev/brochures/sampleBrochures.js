import { createPdf } from './createPdf.js';

export const SAMPLE_BROCHURES = [
  {
    id: 'project-brochure',
    title: 'Lakeview Residences brochure',
    bytes: createPdf([
      [
        'Lakeview Residences',
        'Six towers around a private lake garden',
        '612 homes from 89 to 143 square meters',
        'Show flats open daily, 09:00 to 19:00',
      ],
      [
        'The neighborhood',
        'Metro exit 3: 6 minutes on foot',
        'Garden Road Primary School: 700 m',
        'Sunrise Mall: 560 m',
        'Riverside promenade: 1 km',
      ],
      [
        'Life at Lakeview',
        'Heated 25 m pool and gym',
        'Playground and reading room',
        'One parking space for every home',
        'Concierge around the clock',
      ],
      [
        'Visit us',
        'Sales office: 1 Lakeview Road',
        'Bring your ID to reserve a home',
        'A free shuttle leaves metro exit 3 every hour',
      ],
    ]),
  },
  {
    id: 'floor-plans',
    title: 'Floor plans and prices',
    bytes: createPdf([
      [
        'Type A: 89 square meters',
        'Two bedrooms, one bathroom',
        'South-facing balcony',
        'From CNY 4,980,000',
      ],
      [
        'Type B: 118 square meters',
        'Three bedrooms, two bathrooms',
        'Lake view from the 8th floor up',
        'From CNY 6,720,000',
      ],
      [
        'Type C: 143 square meters',
        'Four bedrooms, two bathrooms',
        'Private lift lobby',
        'From CNY 8,450,000',
      ],
    ]),
  },
];
