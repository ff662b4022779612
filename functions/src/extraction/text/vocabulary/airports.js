// What tickets call cities and airports, where the airport table has another name.

/** Other names of a city, by the code of one of its airports. */
export const CITY_ALIASES = {
  AGP: 'Malaga',
  AMS: 'Amesterdão',
  ANR: 'Antwerpen, Anvers',
  ATH: 'Athen, Athènes, Atenas, Atene, Athene',
  BCN: 'Barcelone, Barcellona',
  BEG: 'Belgrad, Belgrado, Beograd',
  BER: 'Berlino, Berlijn, Berlim',
  BLQ: 'Bologne, Bolonia, Bolonha',
  BLR: 'Bangalore, Bengaluru',
  BOD: 'Burdeos, Bordéus',
  BOM: 'Bombay',
  BRU: 'Brüssel, Bruxelles, Bruselas, Bruxelas, Brussel',
  BSL: 'Basel, Bâle, Basilea, Mulhouse',
  CAI: 'Kairo, Le Caire',
  CDG: 'Parigi, Parijs',
  CGN: 'Cologne, Koeln, Colonia, Keulen, Bonn',
  CFU: 'Corfu, Korfu, Corfou',
  CPH: 'Kopenhagen, Copenhague, Copenaghen, Copenhaga, København, Köpenhamn',
  CPT: 'Kapstadt, Le Cap, Ciudad del Cabo, Cidade do Cabo, Città del Capo, Kaapstad',
  CTA: 'Catane',
  DEL: 'Delhi',
  DFW: 'Dallas',
  DPS: 'Bali',
  DUB: 'Dublino',
  DUS: 'Duesseldorf',
  EDI: 'Édimbourg, Edimburgo',
  FCO: 'Rom, Roma',
  FLR: 'Florence, Florenz, Firenze, Florencia, Florença',
  FNC: 'Madeira, Madère, Funchal',
  FRA: 'Frankfurt, Francfort, Fráncfort, Francoforte',
  FUE: 'Fuerteventura',
  GIG: 'Rio',
  GOA: 'Genoa, Genova, Genua, Gênes',
  GOT: 'Gothenburg, Göteborg',
  GVA: 'Genf, Genève, Ginebra, Genebra, Ginevra',
  HAJ: 'Hanover, Hannover, Hanovre',
  HAM: 'Hambourg, Hamburgo, Amburgo',
  HAV: 'Havanna, La Havane, La Habana',
  HER: 'Heraklion, Iraklion',
  IBZ: 'Ibiza, Eivissa',
  IST: 'Estambul, Istambul',
  JFK: 'New York, Nueva York, Nova Iorque, Nova York, NYC',
  JMK: 'Mykonos',
  JTR: 'Santorini, Santorin',
  KRK: 'Krakau, Cracovie, Cracovia, Cracow',
  LHR: 'Londres, Londra, Londen',
  LIS: 'Lisboa, Lissabon, Lisbonne, Lisbona',
  LPA: 'Gran Canaria, Las Palmas',
  LUX: 'Luxemburg, Luxemburgo, Lussemburgo',
  LYS: 'Lione',
  MAD: 'Madri',
  MAH: 'Menorca, Minorca, Minorque',
  MEX: 'Mexico City, Ciudad de México, Mexiko Stadt, Cidade do México',
  MLA: 'Malta, Malte',
  MRS: 'Marsella, Marselha, Marsiglia',
  MRU: 'Mauritius',
  MSP: 'Minneapolis, Minneapolis St Paul, Mpls, Mpls St Paul',
  MUC: 'München, Muenchen, Munique, Monaco di Baviera',
  MXP: 'Milano, Mailand, Milão, Milaan',
  NAP: 'Napoli, Neapel, Nápoles, Napels',
  NCE: 'Nizza, Niza',
  NRT: 'Tokio, Tóquio',
  NUE: 'Nuremberg, Nürnberg, Nuernberg',
  OPO: 'Porto, Oporto',
  OTP: 'Bukarest, Bucarest, Bucareste, Boekarest',
  PEK: 'Peking, Pékin, Pequim, Pechino',
  PMI: 'Mallorca, Majorca, Majorque, Maiorca, Palma de Mallorca',
  PMO: 'Palerme',
  PRG: 'Prag, Praga, Praha, Praag',
  RAK: 'Marrakech, Marrakesch, Marraquexe',
  RHO: 'Rhodes, Rhodos, Rodi',
  SCL: 'Santiago de Chile',
  SGN: 'Saigon, Ho Chi Minh',
  SIN: 'Singapur, Singapour, Singapura',
  SKG: 'Thessaloniki, Salonicco',
  STR: 'Stoccarda',
  SVO: 'Moskau, Moscou, Moscú, Mosca, Moskou',
  SVQ: 'Seville, Sevilla, Sevilha, Siviglia',
  SXB: 'Straßburg, Strassburg, Estrasburgo',
  TFS: 'Tenerife, Teneriffa',
  TLV: 'Tel Aviv',
  TRN: 'Turin, Torino, Turim, Turijn',
  ARN: 'Estocolmo, Stoccolma',
  ACE: 'Lanzarote',
  VCE: 'Venezia, Venedig, Venise, Venecia, Veneza, Venetië',
  VIE: 'Wien, Vienne, Viena, Wenen',
  WAW: 'Warschau, Varsovie, Varsovia, Varsavia, Warszawa',
  ZRH: 'Zuerich, Zurigo, Zurique',
};

/** Names that mean one airport. */
export const AIRPORT_ALIASES = {
  AEP: 'Aeroparque',
  BCN: 'El Prat',
  BGY: 'Bergamo, Orio al Serio',
  BKK: 'Suvarnabhumi',
  BRU: 'Zaventem',
  BVA: 'Beauvais',
  CDG: 'Roissy',
  CGH: 'Congonhas',
  CIA: 'Ciampino',
  CRL: 'Charleroi',
  DCA: 'Reagan',
  EWR: 'Newark',
  EZE: 'Ezeiza',
  FCO: 'Fiumicino',
  GIG: 'Galeão',
  GRU: 'Guarulhos',
  JFK: 'Kennedy',
  LCY: 'London City',
  LGA: 'La Guardia',
  MAD: 'Barajas',
  NRN: 'Weeze',
  NYO: 'Skavsta',
  OSL: 'Gardermoen',
  SDU: 'Santos Dumont',
  TFN: 'Tenerife North, Tenerife Norte, Teneriffa Nord',
  TFS: 'Tenerife South, Tenerife Sur, Teneriffa Süd',
  TRF: 'Torp',
  TSF: 'Treviso',
  YUL: 'Trudeau',
  YYZ: 'Pearson',
};

/** Airports that old tickets name and the airport table no longer has, with what replaced each. */
export const FORMER_AIRPORTS = {
  SXF: { name: 'Schönefeld Airport', successor: 'BER' },
  TXL: { name: 'Tegel Airport', successor: 'BER' },
};

/** The airport that a city's name means on its own, because its other airports are always named. */
export const MAIN_AIRPORTS = `AMS ARN ATH ATL BCN BER BKK BOS BRU CPH DEN DFW DTW DUB DUS DXB FRA GLA
  GOT HAM JNB KEF KUL LAX LYS MAD MAN MCO MEL MEX MIA MUC NAP OPO OSL OTP PHX PMI SEA SFO SIN SYD
  TPE VCE VIE WAW YUL YVR YYZ`;

/** The likeliest airport of a city that has several in equal use. */
export const LIKELIEST_AIRPORTS = `BHX CDG EZE FCO GIG GRU IAD IAH ICN IST JFK KIX LHR MXP NRT ORD PDX
  PEK PVG SCL SVO TFS VLC`;

/** Words of an airport's name that do not identify it. */
export const GENERIC_AIRPORT_WORDS = `airport, international, intl, int, l, regional, municipal
  national, field, county, metropolitan, air, base, island, flughafen, aéroport, aeropuerto
  aeroporto, luchthaven, internacional, internazionale`;

/** Names of cities and airports that are usually ordinary words or personal names. */
export const AMBIGUOUS_PLACE_NAMES = `fare, nice, split, male, mobile, page, price, reading, orange, hope
  sale, same, bar, city, central, capital, north, south, east, west, union, liberty, mary, george
  victoria, david, charlotte, regina, alice, florence, lincoln, kennedy, pearson, van, pau, ponce
  leon, leo, rio, bella, lima, angel, natal, salvador, vitoria, palma, porto, colon, una, tours
  brest, cork, derby, hot, springs, gold, coast, eagle, marathon, enterprise, independence, prince
  jackson, hamilton, nelson, wilson, logan, hall, martin, santos, man, bam, sur, mus, nan, pai`;

/** Three-letter words that are airport codes too. They count only when they stand alone. */
export const AMBIGUOUS_CODES = `the, and, for, you, are, not, all, any, can, has, was, one, two, per
  day, new, old, now, out, off, our, see, get, use, add, app, age, air, bag, car, fee, pay, way, web
  via, non, max, min, may, top, hot, big, low, sea, man, san, sao, los, las, les, del, des, den, der
  die, das, dem, ein, und, von, vom, mit, aus, auf, bei, bis, zum, zur, ihr, sie, uhr, ist, hin, est
  par, sur, une, vol, vos, aux, pas, con, por, una, sin, mas, que, com, dos, sua, seu, uma, voo
  dal, ore, tuo, tua, van, het, een, tot, uur, met, uit, aan, rio, ben, ana, eva, tom, tim, sam, lee
  doe, ian, joe, jim, bob, ann, dan, luz, paz, rua, ave, bus, ice, eco, std, sta, int, row, seq, tap`;

/** Abbreviations on tickets that never mean the airport with that code. */
export const NON_AIRPORT_CODES = `eur, usd, gbp, chf, sek, nok, dkk, pln, czk, brl, cad, aud, jpy, aed
  vat, iva, tva, btw, tax, cet, gmt, utc, pst, pdt, edt, cst, cdt, bst, mez, pnr, pin, pdf, sms, faq
  idr, inr, thb, mxn, clp, cop, zar, nzd, sgd, hkd, huf, nva, nvb, tag, nos, ida, suv, gps, adt, chd, inf, pax, mrs, dep, arr, ref, tel, fax, usa, uae, klm, sas, tui, ltd, inc, mon, tue, wed
  thu, fri, sat, sun, jan, feb, mar, apr, jun, jul, aug, sep, oct, nov, dec, hrs, kgs, pcs, tkt`;

/** Short and former names of airlines, by code. */
export const AIRLINE_ALIASES = {
  '4U': 'Germanwings',
  AA: 'American',
  AB: 'Air Berlin, airberlin',
  AS: 'Alaska',
  AD: 'Azul',
  AZ: 'ITA, Alitalia',
  B6: 'JetBlue',
  DL: 'Delta',
  DY: 'Norwegian',
  F9: 'Frontier',
  G3: 'Gol',
  G4: 'Allegiant',
  HV: 'Transavia',
  LA: 'LATAM',
  LS: 'Jet2',
  LX: 'Swiss',
  NK: 'Spirit, Spirit Airlines',
  OS: 'Austrian',
  SK: 'SAS',
  TP: 'TAP, TAP Air Portugal',
  UA: 'United',
  US: 'US Airways',
  VX: 'Virgin America',
  WN: 'Southwest',
};
