import type { TermTable } from '../../termTable';

/** Recurring charges, then utility, telecom and insurance providers by region. */
export const ENGLISH_UTILITIES: TermTable = [
  {
    category: 'bills',
    terms: `leccy, lecky, elec, prepaid elec, gas meter, electric meter, meter top up, current bill, eb bill, bijli,
      kuryente, stima, kplc tokens, power tokens, prepaid units, nepa bill, water tanker, water rate, tanker, propane,
      kerosene, paraffin, firewood, coal, gas refill, cooking gas refill, septic, bin charges, bin collection,
      waste collection, trash service, refuse collection, levies, ground rent, lot rent, house rent, pg rent,
      hostel fee, room rent, board money, association dues, condo dues, conservancy, ejari, chiller, district cooling,
      municipality fee, rates bill, nbn, dth, data bundle, prepaid load, e-load, postpaid, recharge card, easyload,
      pay as you go, mobile recharge, funeral cover, funeral policy, contents insurance, lic premium, hecs,
      sallie mae, navient, nelnet, zip pay, clearpay, fuliza, mshwari, home credit, bank charges, pos charge, annual fee,
      account fee, creche, preschool, kindy, aftercare, after school care, college fees, exam fee, pag-ibig, pagibig,
      miete, nebenkosten, rundfunkbeitrag, loyer, alimony, squarespace, godaddy, quickbooks, onedrive, nordvpn,
      1password, grammarly`,
  },
  {
    category: 'bills',
    evidence: 'venue',
    terms: `peco, pgw, pse&g, pseg, comed, dominion energy, georgia power, fpl, entergy, xcel, eversource, ameren,
      consumers energy, og&e, oncor, txu, centerpoint, nicor, socalgas, sdg&e, ladwp, bge, nipsco, evergy, pge,
      conedison, centurylink, fios, mediacom, directv, dish network, metro pcs, metropcs, straight talk, tracfone,
      us cellular, google fi, usaa, liberty mutual, adt, simplisafe, waste management, enbridge, fortis, fortisbc,
      epcor, enmax, hydro one, bell canada, bell bill, shaw bill, videotron, freedom mobile, public mobile, chatr,
      teksavvy, icbc`,
  },
  {
    category: 'bills',
    evidence: 'venue',
    terms: `sse, utilita, severn trent, united utilities, anglian water, yorkshire water, hyperoptic, tesco mobile,
      id mobile, aviva, direct line, electric ireland, bord gais, energia, airtricity, eir, gomo, prepaypower,
      energy australia, energyaustralia, alinta, ergon, red energy, sydney water, tpg, iinet, amaysim, belong mobile,
      foxtel, aami, one nz, 2degrees, spark bill, contact energy, genesis energy, watercare, engie, enel, iberdrola,
      endesa, vattenfall, telekom, movistar, sfr, bouygues, free mobile, kpn, ziggo, swisscom, proximus, telia,
      allianz, axa`,
  },
  {
    category: 'bills',
    evidence: 'venue',
    terms: `bescom, msedcl, mseb, tneb, bses, kseb, tata power, adani electricity, mahanagar gas, indane, bharat gas,
      hp gas, act fibernet, jiofiber, hathway, tata play, tata sky, dish tv, lic, k-electric, lesco, iesco, wapda,
      sui gas, sngpl, ssgc, ptcl, zong, ufone, nayatel, stormfiber, sp services, sp group, simba telecom,
      circles life, myrepublic, tnb, unifi, celcom, maynilad, manila water, cignal, gotv, startimes, phcn, ikedc,
      ekedc, aedc, ibedc, 9mobile, spectranet, lawma, kplc, kenya power, zuku, faiba, telkom, cell c, afrihost,
      vumatel, city power, outsurance, addc, fewa, etihad water, empower bill, kahramaa, marafiq, virgin mobile`,
  },
];
