import type { TermTable } from '../../termTable';

/** Transit, tolls and ride apps by region, then vehicle parts, fuel stations and garages. */
export const ENGLISH_TRANSPORT: TermTable = [
  {
    category: 'transport',
    terms: `septa, mbta, wmata, cta, marta, metra, lirr, nj transit, njt, path train, muni, trimet, omny, ventra,
      orca card, smartrip, charliecard, charlie card, tap card, ttc, translink, compass card, opus card, stm,
      oc transpo, go train, via rail, skytrain, streetcar, light rail, pikepass, pike pass, fastrak, txtag, tolltag,
      i-pass, ipass, peach pass, turnpike, tollway, 407 etr, waymo, lime bike, bixi, spirit airlines, allegiant,
      westjet, air canada`,
  },
  {
    category: 'transport',
    terms: `leap card, leap top up, luas, dart fare, irish rail, bus eireann, eflow, freenow, free now, aer lingus,
      motor tax, lner, gwr, avanti, scotrail, thameslink, stagecoach, arriva, overground, dlr, ulez, dart charge,
      dartford crossing, ringgo, paybyphone, parkmobile, spothero, minicab, addison lee, jet2, british airways,
      go card, smartrider, at hop, hop card, snapper card, linkt, e-tag, etag, citylink, v/line, jetstar, wof, ruc,
      pink slip, green slip, roadside assistance, breakdown cover`,
  },
  {
    category: 'transport',
    terms: `navigo, sncf, ratp, tgv, ouigo, deutsche bahn, deutschlandticket, bvg, u-bahn, s-bahn, ubahn, sbahn,
      ov chipkaart, sbb, obb, renfe, trenitalia, blablacar, cabify, velib, vignette, peage, vueling, lufthansa, klm,
      etihad, air arabia, saudia, darb, rta, mawaqif, abra, karwa, hala taxi, mulkiya`,
  },
  {
    category: 'transport',
    terms: `scooty, activa, two wheeler, autorickshaw, e-rickshaw, namma yatri, blusmart, redbus, bmtc, ksrtc, dtc,
      tatkal, challan, puc, spicejet, air india, yulu, bykea, qingqi, chingchi, pathao, ezlink, simplygo, cashcard,
      comfortdelgro, lrt, grab ride, grab car, grabbike, angkas, joyride, tricycle, trike, jeep, habal habal, louage, pedicab,
      beep card, uv express, pamasahe, autosweep, easytrip, cebu pacific, airasia, suica, octopus card, cowry card,
      tfare, t-fare, indriver, vulcanizer, vulcaniser, bodaboda, nduthi, sgr, little cab, gautrain, myciti, rea vaya,
      putco, e-toll, flysafair, kombi, car guard, licence disc, platform ticket, careem bike, uber moto, bike taxi,
      bike fare, okada fare, train pass, metro recharge, fastag recharge`,
  },
  {
    category: 'transport',
    terms: `5w30, 5w-30, 5w20, 0w20, 10w30, 10w40, motor oil, oil filter, air filter, cabin filter, brake fluid,
      washer fluid, screenwash, adblue, wiper blades, alternator, radiator, muffler, gearbox, timing belt, rotors,
      struts, headlight, tail light, bumper, fender, wheel alignment, wheel balancing, tire rotation, flat tire,
      jumper cables, jump start, panel beater, auto repair, auto parts, bike service, inner tube, emissions test,
      car tags, tag renewal, driving test, carpool, car pool, park and ride, motorcycle, moped`,
  },
  {
    category: 'transport',
    evidence: 'venue',
    terms: `quiktrip, racetrac, speedway, circle k, sunoco, valero, citgo, conoco, phillips 66, arco, murphy usa,
      kwik trip, buc-ee's, maverik, petro canada, ultramar, applegreen, maxol, ampol, caltex, z energy, engen, sasol,
      totalenergies, rubis, nnpc, indian oil, hpcl, bpcl, pso, petron, petronas, seaoil, eppco, emarat, woqod, aral,
      repsol, filling station, petrol pump, o'reilly auto, napa auto, advance auto, pep boys, valvoline, firestone,
      midas, discount tire, les schwab, kwik fit, repco, supercheap, chargepoint, electrify america, sixt, europcar,
      rac, nrma, racv, racq, dvla, kum and go, kum & go, cumberland farms, cumbies, love's truck stop, flying j,
      truck stop, royal farms`,
  },
  {
    category: 'transport',
    evidence: 'hint',
    terms: `servicing, vehicle, ute, bakkie, motorway`,
  },
];
