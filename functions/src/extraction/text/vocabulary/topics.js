// Words that show what a text is about. Their counts tell a flight from a train with a similar
// number, and a stay from a dinner reservation.

export const RAIL_OPERATORS = `Deutsche Bahn, DB Fernverkehr, ÖBB, SBB, SNCF, SNCB, NMBS, Renfe
  Trenitalia, Italo, Trenord, Eurostar, Thalys, Ouigo, Iryo, Amtrak, VIA Rail, Brightline
  NS International, Comboios de Portugal, FlixTrain, Westbahn, RegioJet, Leo Express, České dráhy
  PKP Intercity, MÁV, DSB, LNER, Avanti West Coast, Great Western Railway, GWR, CrossCountry
  ScotRail, TransPennine Express, Thameslink, Southeastern, South Western Railway, Greater Anglia
  East Midlands Railway, Chiltern Railways, Caledonian Sleeper, European Sleeper, Irish Rail`;

export const RENTAL_COMPANIES = `Hertz, Avis, Europcar, Sixt, Enterprise, Alamo, Budget, National
  Thrifty, Dollar, Goldcar, Firefly, Keddy, Centauro, Record Go, OK Mobility, Green Motion, Localiza
  Movida, Unidas, Maggiore, Locauto, Noleggiare, Sicily by Car, Drivalia, Guerin, Buchbinder
  Sunny Cars, Payless, InterRent, Cicar, Turo`;

export const TOPICS = {
  flight: `flight, flights, fly, flying, airline, airlines, airways, boarding pass, aircraft, airbus
    boeing, flug, flüge, flugnummer, hinflug, rückflug, abflug, fluggesellschaft, bordkarte, vol
    vols, carte d'embarquement, compagnie aérienne, vuelo, vuelos, tarjeta de embarque, aerolínea
    voo, voos, cartão de embarque, volo, voli, carta d'imbarco, vlucht, vluchten, vluchtnummer
    heenvlucht, terugvlucht, instapkaart`,
  train: `train, trains, rail, railway, railways, railcard, trainline, platform, coach, carriage
    off peak, advance single, anytime, zug, züge, zugnummer, zugbindung, bahn, bahncard, bahnhof
    hbf, hauptbahnhof, gleis, fahrkarte, sparpreis, flexpreis, hinfahrt, rückfahrt, ice, railjet
    nightjet, gare, tgv, inoui, ter, intercités, tren, trenes, avlo, alvia, andén, comboio
    trem, carruagem, alfa pendular, intercidades, treno, treni, carrozza, binario, frecciarossa
    frecciargento, frecciabianca, regionale, centrale, trein, treinreis, treinticket, rijtuig, spoor
    centraal, intercity, eurocity, sprinter, shinkansen, ${RAIL_OPERATORS}`,
  hotel: `hotel, hostel, room, rooms, night, nights, stay, property, accommodation, apartment, host
    guesthouse, resort, campsite, bed, beds, suite, check out, checkout, zimmer, doppelzimmer
    einzelzimmer, nacht, nächte, übernachtung, übernachtungen, unterkunft, aufenthalt
    ferienwohnung, anreise, abreise, chambre, chambres, nuit, nuits, nuitée, nuitées, séjour
    hébergement, logement, habitación, habitaciones, noche, noches, estancia, alojamiento, huésped
    huéspedes, quarto, quartos, noite, noites, diárias, estadia, alojamento, hospedagem, hóspede
    hóspedes, camera, camere, notte, notti, soggiorno, struttura, kamer, kamers, nachten
    overnachting, overnachtingen, inn, motel, lodge, pension, ferienhaus, gîte, appartement, apartamento
    apartamentos, hostal, pousada, albergo, agriturismo, verblijf, accommodatie, uitchecken`,
  car: `car rental, rental car, car hire, hire car, rent a car, rental, vehicle, or similar, driver
    mileage, mietwagen, autovermietung, anmietung, fahrzeug, fahrzeuggruppe, fahrzeugklasse
    oder ähnlich, fahrer, location de voiture, voiture de location, véhicule, ou similaire, loueur
    conducteur, alquiler, vehículo, o similar, conductor, aluguer, aluguel, veículo, viatura
    ou similar, condutor, locadora, noleggio, autonoleggio, veicolo, o simile, conducente, huurauto
    autohuur, autoverhuur, voertuig, of vergelijkbaar, of gelijkwaardig, bestuurder`,
  // Bookings that have dates and times too, but are none of the four types.
  unsupported: `bus, buses, coach station, flixbus, ferry, vessel, cruise, taxi, shuttle, chauffeur
    car park, parking, restaurant, table, appointment, event, venue, conference, festival, veranstaltung, concert, cinema, parcel, delivery, shipping, shipped, dispatched, qty, versand
    artikel, expédition, envío, artículo, articolo, articoli, magazzino, verzending, fernbus
    busbahnhof, zob, fähre, parkplatz, parkhaus, tisch, termin, paket, lieferung, autocar
    gare routière, traversée, rendez vous, colis, livraison, autobús, aparcamiento, mesa, cita
    paquete, autocarro, ônibus, rodoviária, encomenda, traghetto, parcheggio, tavolo, appuntamento
    spedizione, veerboot, parkeren, tafel, afspraak, pakket, bezorging`,
  // Texts that show an itinerary that nobody has booked.
  offer: `newsletter, price alert, fare alert, complete your booking, finish your booking
    continue booking, still interested, still available, not yet booked, saved search, quote
    flash sale, fares from, prices from, book by, not a booking, not a confirmation, preisalarm
    buchung abschließen, buchung abschliessen, unverbindliches angebot, alerte prix, devis
    finalisez votre réservation, alerta de precios, completa tu reserva, presupuesto
    alerta de preço, orçamento, completa la tua prenotazione, preventivo, prijsalert, offerte
    rond je boeking af`,
};

export const CANCELLED_PHRASES = `cancelled, canceled, cancellation confirmation
  cancellation confirmed, cancellation of, confirmation of cancellation, cancellation number
  storniert, annulliert, gestrichen, stornierungsbestätigung, stornobestätigung, stornierung ihrer
  stornierung deiner, annulé, annulée, annulés, supprimé, confirmation d'annulation
  annulation de votre, annulation confirmée, cancelado, cancelada, anulado, anulada
  confirmación de cancelación, cancelación de tu, cancelación de su, cancelación confirmada
  confirmação de cancelamento, cancelamento da sua, cancelamento confirmado, cancellato, cancellata
  annullato, annullata, conferma di cancellazione, cancellazione confermata, geannuleerd
  annuleringsbevestiging, annulering van`;

// In a subject, the noun alone announces a cancellation.
export const CANCELLATION_NOUNS = `cancellation, stornierung, storno, annulation, cancelación
  anulación, cancelamento, cancellazione, annullamento, annulering`;

// A sentence with one of these words states a rule about cancelling, not a cancellation.
export const CONDITION_WORDS = `if, can, cannot, may, could, will, would, must, should, unless, when
  not, free, policy, case, event, before, until, wenn, falls, kann, können, werden, nicht, kostenlos
  kostenlose, kostenfrei, kostenfreie, bis, si, peut, peuvent, être, sera, pas, gratuite
  gratuitement, cas, puede, pueden, ser, será, gratuita, gratuito, gratis, caso, pode, podem, não
  può, essere, sarà, verrà, non, als, indien, kan, kunnen, worden, wordt, niet, kosteloos`;
