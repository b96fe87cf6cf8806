/** The rates record, flat so that it is easy to edit in a console. Money is in paise. */
export const STARTING_RATES = {
  taxiBasePaise: 5000,
  taxiPerKmPaise: 1400,
  taxiPerMinPaise: 150,
  bikeFactor: 0.6,
  miniFactor: 1,
  sedanFactor: 1.3,
  suvFactor: 1.7,
  courierSBasePaise: 4000,
  courierMBasePaise: 6000,
  courierLBasePaise: 9000,
  courierPerKmPaise: 1000,
  miniOutstationPerKmPaise: 1100,
  sedanOutstationPerKmPaise: 1300,
  suvOutstationPerKmPaise: 1800,
  nightAllowancePaise: 30_000,
  townRoadFactor: 1.3,
  townKmph: 24,
  outstationRoadFactor: 1.22,
  outstationKmph: 55,
};

export type Rates = typeof STARTING_RATES;
