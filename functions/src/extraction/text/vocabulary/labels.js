// The words that name a field, by kind. Each list runs through English, German, French, Spanish,
// Portuguese, Italian and Dutch. Case, accents and punctuation are ignored, the longest phrase
// wins, and a phrase may belong to several kinds. A compound such as "date de départ" needs no
// entry of its own when each of its parts has one.

const JOURNEY_LABELS = {
  departure: `departure, departures, depart, departs, departing, dep, dept, lv, leaves, leave, leaving
    take off, takes off, std, etd, origin, abflug, abflugzeit, abflugdatum, abflughafen, abflugort
    abfahrt, abfahrtszeit, abfahrtsbahnhof, startbahnhof, start, ab, décollage, origine, salida
    sale, origen, partida, saída, origem, partenza, parte, vertrek, vertrektijd, vertrekdatum
    vertrekt, vertrekstation`,
  arrival: `arrival, arrivals, arrive, arrives, arriving, arr, ar, lands, landing, eta, destination
    ankunft, ankunftszeit, ankunftsdatum, ankunftsort, zielflughafen, zielbahnhof, ziel, an
    landung, arrivée, atterrissage, llegada, llega, destino, chegada, chega, arrivo, arriva
    destinazione, aankomst, aankomsttijd, aankomstdatum, aankomststation, bestemming`,
  from: 'from, von, vom, de, du, depuis, desde, del, da, dal, dalle, van, vanaf',
  to: `to, until, till, nach, bis, à, au, vers, jusqu'au, hasta, hacia, al, para, até, per, alle
    naar, tot, t/m`,
  outbound: `outbound, outward, going out, out, onward, hinflug, hinfahrt, hinreise, aller, ida
    andata, heenreis, heenvlucht, heen`,
  return: `return, returning, inbound, homebound, coming back, rückflug, rückfahrt, rückreise
    retour, vuelta, regreso, volta, regresso, ritorno, terugreis, terugvlucht, terug`,
  flight: `flight, flights, flt, flug, flüge, flugnummer, flugnr, vol, vols, vuelo, vuelos, voo
    voos, volo, voli, vlucht, vluchten, vluchtnummer, vluchtnr`,
  train: `train, trains, service, zug, zugnummer, zugnr, produkte, tren, comboio, trem, treno
    trein, treinnummer`,
  transfer: `change planes, change of planes, change at, connecting in, layover in, stopover in
    stop in, umstieg in, umsteigen in, zwischenstopp, correspondance à, escale à, escala en
    cambio de avión, escala em, conexão em, troca de avião, scalo a, overstap in, overstappen in`,
  operatedBy: `operated by, operated as, operating, codeshare, also sold as, marketed as
    durchgeführt von, ausgeführt von, opéré par, effectué par, assuré par, operado por, operato da
    uitgevoerd door`,
  carrier: `airline, carrier, operator, fluggesellschaft, beförderer, compagnie, compagnie aérienne
    transporteur, aerolínea, compañía, companhia, companhia aérea, compagnia, compagnia aerea
    vettore, luchtvaartmaatschappij, maatschappij, vervoerder`,
  seat: `seat, seats, berth, sitz, sitze, sitzplatz, sitzplätze, platz, plätze, pl, siège, sièges
    place, places, asiento, asientos, plaza, plazas, assento, assentos, lugar, lugares, poltrona
    posto, posti, stoel, stoelen, stoelnummer, zitplaats, zitplaatsen, plaats, plaatsen`,
  coach: `coach, carriage, car, wagon, wagen, wg, voiture, voit, coche, vagón, carruagem, vagão
    carrozza, carr, rijtuig`,
  baggage: `baggage, bag, bags, luggage, baggage allowance, allowance, gepäck, freigepäck
    aufgabegepäck, handgepäck, gepäckstück, gepäckstücke, koffer, bagage, bagages, franchise
    equipaje, maleta, maletas, bagagem, bagagens, mala, malas, bagaglio, bagagli, stiva, ruimbagage
    handbagage`,
};

const STAY_AND_RENTAL_LABELS = {
  checkIn: `check in, checkin, checking in, anreise, anreisetag, anreisedatum, einchecken, entrada
    enregistrement, inchecken, incheckdatum, aankomstdag, entrar`,
  checkOut: `check out, checkout, checking out, abreise, abreisetag, abreisedatum, auschecken
    uitchecken, uitcheckdatum, vertrekdag, salir`,
  stay: `stay, dates, period, aufenthalt, zeitraum, reisezeitraum, séjour, période, estancia, fechas
    estadia, estada, datas, periodo, soggiorno, verblijf`,
  hotel: `hotel, property, accommodation, lodging, unterkunft, hotelname, établissement
    hébergement, logement, alojamiento, establecimiento, alojamento, acomodação, hospedagem
    propriedade, struttura, alloggio, albergo, accommodatie`,
  address: `address, anschrift, adresse, lage, dirección, ubicación, morada, endereço, localização
    indirizzo, adres`,
  pickup: `pick up, pickup, picking up, collection, collect, renting from, rental start, trip start
    hire start, start of rental, abholung, abholen
    abholort, abholstation, abholdatum, abholzeit, anmietung, anmietstation, mietbeginn, übernahme
    prise en charge, retrait, recogida, retiro, levantamento, retirada, recolha, ritiro, ophalen
    ophaallocatie, ophaaldatum, ophaaltijd, afhalen`,
  dropoff: `drop off, dropoff, dropping off, drop it, rental end, trip end, hire end, end of rental
    rückgabe, rückgabeort, rückgabestation
    rückgabedatum, rückgabezeit, abgabe, mietende, restitution, devolución, entrega, devolução
    riconsegna, restituzione, consegna, inleveren, inleverlocatie, inleverdatum, inlevertijd
    terugbrengen`,
  company: `rental company, car rental company, car hire company, supplier, provider, vendor
    supplied by, provided by, vermieter, autovermieter, autovermietung, anbieter, loueur
    fournisseur, proveedor, compañía de alquiler, empresa de alquiler, fornecedor, locadora
    fornitore, compagnia di noleggio, verhuurder, verhuurbedrijf, leverancier`,
};

const BOOKING_LABELS = {
  reference: `reference, ref, booking reference, booking ref, booking code, booking number
    booking no, booking id, confirmation, confirmation number, confirmation code, conf
    reservation number, reservation code, reservation no, reservation id, locator, pnr
    buchungsnummer, buchungsnr, buchungscode, buchungsreferenz, bestätigungsnummer
    bestätigungscode, bestätigungsnr, filekey, código de check in, reservierungsnummer, reservierungsnr, reservierungscode, auftragsnummer
    vorgangsnummer, vorgangs nr, referenz, dossier, numéro de réservation, n de réservation
    code de réservation, localizador, referencia, número de reserva, código de reserva
    código da reserva, número da reserva, n de reserva, confirmación, confirmação
    codice di prenotazione, codice prenotazione, numero di prenotazione, numero prenotazione
    conferma, riferimento, boekingsnummer, boekingscode, boekingsreferentie, reserveringsnummer
    reserveringscode, bevestigingsnummer, bevestigingsnr, boekingsnr, reserveringsnr, auftragsnr
    bevestigingscode, referentie`,
  booking: `booking, reservation, itinerary, order, trip, buchung, reservierung, auftrag
    buchungsbestätigung, reservierungsbestätigung, bestellnummer, commande, reserva, pedido, compra, reservación, contrat, res nr, res no
    itinerario, prenotazione, ordine, boeking, reservering, boekingsbevestiging, ordernummer
    bestelnummer`,
  ticket: `ticket, tickets, e ticket, eticket, voucher, ticketnummer, fahrkarte, billet, billete
    bilhete, biglietto`,
  traveler: `passenger, passengers, pax, traveler, travelers, traveller, travellers, guest, guests
    driver, renter, occupant, reservation holder, booked by, booked for, prepared for, reserved for, who's going, passagier
    passagiere, fluggast, fluggäste, fahrgast, reisende, reisender, teilnehmer, gast, gäste, gastname, fahrer
    hauptfahrer, mieter, passager, passagers, voyageur, voyageurs, voyageuse, passagère, conductrice, au nom de, client, pasajera, viajera
    quiénes viajan, a nombre de, passageira, em nome de, passeggera, a nome di, op naam van, conducteur, pasajero
    pasajeros, viajero, viajeros, huésped, huéspedes, titular, cliente, conductor, passageiro
    passageiros, viajante, viajantes, hóspede, hóspedes, condutor, motorista, passeggero
    passeggeri, viaggiatore, viaggiatori, ospite, ospiti, conducente, guidatore, intestatario
    passagiers, passagiersnaam, reiziger, reizigers, gasten, hoofdgast, bestuurder
    hoofdbestuurder, passagierinformationen, passagierdaten`,
  givenName: 'first name, given name, vorname, prénom, voornaam',
  surname: `last name, surname, family name, nachname, nom de famille, apellido, apellidos, apelido
    sobrenome, cognome, achternaam`,
  name: 'name, names, namen, nom, noms, nombre, nombres, nome, nomi, nominativo, naam',
};

const GENERAL_LABELS = {
  date: `date, day, when, datum, tag, reisedatum, reisetag, flugdatum, jour, fecha, día, data
    giorno, dag, reisdatum`,
  time: `time, times, zeit, uhrzeit, heure, horaire, horaires, hora, horario, ora, ore, orario, tijd`,
  location: `location, where, place, station, stop, airport, city, branch, office, route, ort
    bahnhof, halt, flughafen, strecke, filiale, lieu, gare, aéroport, agence, trajet, lugar
    estación, aeropuerto, oficina, ruta, trayecto, local, estação, aeroporto, luogo, stazione, sede
    tratta, locatie, luchthaven, traject`,
  // A date or time with one of these labels is not part of the journey.
  unrelatedTime: `boarding, boards, board by, gate closes, gate closure, gate opens, closes, close, counter closes, check in closes, check in opens
    closing, opens, opening, deadline, latest, bag drop, baggage drop, be at, duration, travel time
    journey time, flight time, flying time, total time, layover, stopover, connection time
    waiting time, transfer time, issued, issue, booked on, booking date, of booking, confirmation date, expiration
    reservation date, order date, purchase, purchased, printed, created, sent, paid, payment
    payments, charged, transaction, invoice, expires, expiry, birth, cancel, cancellation, refund
    refundable, hours, valid until, not valid, nicht gültig, non valable, no válido, não válido
    non valido, niet geldig, storno, fällig, due, anulación, horaires de l'agence, einstieg, einsteigen, einsteigezeit, boardingzeit, schließt
    schliesst, annahmeschluss, meldeschluss, dauer, reisedauer, flugdauer, flugzeit, fahrzeit
    reisezeit, fahrtdauer, umsteigezeit, umstiegszeit, buchungsdatum, gebucht am, ausgestellt
    ausstellungsdatum, erstellt, rechnungsdatum, zahlung, stornierung, stornierbar, stornieren
    öffnungszeiten, geburtsdatum, gültig bis, embarquement, limite, fermeture, ouverture, durée, convocation, exchangeable, escale, émission, émis, achat, date de réservation, réservé le, paiement, annulation
    naissance, embarque, cierre, cierra, apertura, duración, escala, emisión, emitido, compra
    fecha de reserva, fecha de la reserva, pago, cancelación, nacimiento, fecho, encerramento
    duração, emissão, data da reserva, data de reserva, pagamento, cancelamento, imbarco, chiusura banchi, chiusura
    chiude, durata, scalo, emissione, emesso, acquisto, data di prenotazione, data prenotazione
    cancellazione, instappen, instaptijd, sluit, duur, reistijd, reisduur, vluchtduur, overstaptijd
    uitgifte, boekingsdatum, geboekt op, betaling, annuleren, annulering, openingstijden`,
  validity: `valid, validity, gültig, gültigkeit, geltungsdauer, valable, validité, válido, validez
    validade, validità, geldig, geldigheid`,
  previous: `como era, before the change, vor der änderung, avant modification, antes del cambio
    antes da alteração, prima della modifica, voor de wijziging, previous, previously, old, original, originally, former, was, instead of, bisher
    bisherige, bisheriger, ursprünglich, ursprüngliche, ursprünglicher, alt, alte, alter, vorher
    statt, anstatt, ancien, ancienne, anciens, initial, initiale, initialement, au lieu de
    anterior, antes, antiguo, antigo, en lugar de, em vez de, precedente, originale, originario
    vecchio, invece di, anziché, oud, oude, oorspronkelijk, oorspronkelijke, vorige, in plaats van`,
  current: `como ficou, after the change, nach der änderung, après modification, después del cambio, después
    depois, depois da alteração, dopo la modifica, na de wijziging, nachher, new, now, updated, revised, neu, neue, neuer, neues, jetzt, aktuell, nouveau, nouvel
    nouvelle, nouveaux, nuevo, nueva, nuevos, ahora, novo, nova, novos, agora, nuovo, nuova, nuovi
    nieuw, nieuwe`,
  // Fields that are not read. Knowing them keeps their values apart from the others.
  other: `gate, terminal, class, cabin, status, fare, price, total, amount, tax, taxes, rate, phone
    tel, telephone, fax, email, e mail, contact, platform, track, aircraft, equipment, meal, zone
    group, seq, sequence, stops, room, rooms, nights, vehicle, pin, frequent flyer, loyalty card
    membership, extras, klasse, preis, gesamtpreis, summe, betrag, tarif, telefon, gleis, flugsteig
    flugzeug, zimmer, nächte, fahrzeug, porte, classe, prix, montant, téléphone, voie, quai
    appareil, chambre, nuits, véhicule, statut, puerta, clase, precio, importe, tarifa, teléfono
    vía, andén, habitación, noches, vehículo, estado, porta, portão, preço, valor, telefone, linha
    quarto, noites, veículo, viatura, uscita, gruppo, prezzo, totale, tariffa, binario, camera, notti
    veicolo, stato, prijs, totaal, bedrag, telefoon, spoor, perron, toestel, kamer, nachten
    voertuig, title, anrede, fee, fees, charge, charges`,
  // Words that may accompany a label without changing what it names.
  filler: `the, your, of, and, s, for, at, on, in, number, no, nr, n, num, code, id, details
    information, info, summary, list, liste, lista, elenco, lijst,
    scheduled, estimated, local, main, lead, primary, first, last, full
    type, travel, journey, schedule, rental, record, included, checked, hold, assigned, selected, reserved
    ihr, ihre, dein, deine, der, des, die, und, am, um, nummer, daten, ortszeit, anreisende, votre
    vos, le, la, les, l, d, et, numéro, détails, prévu, prévue, principal, voyage, tu, su, el, los
    y, datos, detalles, código, viaje, último, última, ultimo, dernier, letzter, o, sua, seu, do, dos, e, dados, detalhes, viagem, il, tuo
    tua, di, della, dei, dell, dati, dettagli, codice, principale, viaggio, je, jouw, uw, het, en
    op, om, gegevens, reis, adult, adults, erwachsener, adulte, adulto, volwassene`,
};

export const LABELS = {
  ...JOURNEY_LABELS,
  ...STAY_AND_RENTAL_LABELS,
  ...BOOKING_LABELS,
  ...GENERAL_LABELS,
};
