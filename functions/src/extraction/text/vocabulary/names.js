// Words that mark a piece of text as the name of a station, a stay or a person, or rule that out.

export const STATION_WORDS = `station, central, centrale, centraal, international, int'l, parkway
  junction, street, cross, terminus, union, penn, hbf, hb, hauptbahnhof, bahnhof, bf, bhf, gare, midi
  nord, tgv, ville, estación, estação, stazione, termini, porta, hl n, główny, centralna`;

/** The lower-case words inside the name of a station or a stay, as in "Gare de Lyon". */
export const PLACE_PARTICLES = `de, du, des, la, le, l, d, di, del, della, alle, da, do, dos, aux, sur
  am, an, der, zum, zur, upon, of, the, y`;

export const LODGING_WORDS = `hotel, hotels, hotell, hotelli, otel,
  hostel, motel, inn, resort, lodge, suites, apartment
  apartments, aparthotel, guesthouse, guest house, b&b, bed and breakfast, residence, villa, cottage
  cabin, chalet, loft, studio, camping, campground, ryokan, riad, pension, gasthof, gasthaus
  gästehaus, landhotel, parkhotel, berghotel, seehotel, strandhotel, ferienwohnung, ferienhaus
  jugendherberge, auberge, gîte, appartement, maison, château, relais, hostal, parador, posada, casa
  apartamento, apartamentos, albergue, pousada, pensão, quinta, residencial, albergo, locanda
  agriturismo, palazzo, herberg, vakantiepark, hilton, marriott, hyatt, sheraton, westin, radisson
  ibis, novotel, mercure, sofitel, pullman, meliá, scandic, best western, crowne plaza, travelodge
  intercontinental, ramada, wyndham, courtyard, moxy, citizenm, pestana`;

/** Phrases that the name of a stay follows. */
export const STAY_NAME_PREFIXES = `stay at, staying at, stay with, booking at, reservation at
  confirmed at, booked at, room at, welcome to, welcoming you to, welcoming you at, welcome you to
  welcome you at, choosing, booking with, reservation with, booking for
  reservation for, aufenthalt im, aufenthalt in der, buchung im, buchung bei, buchung in der
  reservierung im, reservierung bei, in der unterkunft, willkommen im, séjour à, séjour au
  séjour chez, réservation à, réservation au, réservation chez, à l'établissement, bienvenue à
  bienvenue au, d'avoir choisi, estancia en, reserva en, confirmada en, por elegir, esperamos en, attendons à, attendons au, aspettiamo al
  bienvenido a
  estadia no, estadia na, estadia em, reserva no, reserva na, reserva em, por escolher, soggiorno a
  soggiorno presso, soggiorno al, soggiorno all, prenotazione presso, prenotazione al
  prenotazione all, aver scelto, verblijf in, verblijf bij, boeking bij, reservering bij, welkom bij`;

/** The line under the title of a private listing. */
export const HOST_PHRASES = `hosted by, entire home, entire place, entire rental unit, private room
  gastgeber, gastgeberin, gesamte unterkunft, hôte, logement entier, anfitrión, alojamiento entero
  anfitrião, espaço inteiro, intero alloggio, intera casa, verhuurd door, gehele woning`;

/** Sellers of other people's rooms: their name is not the name of a stay. */
export const AGENCY_WORDS = `com, booking, airbnb, expedia, agoda, hrs, trivago, vrbo, hostelworld
  check24, travel, trip, trips, tours, reisen, voyages, viajes, viagens, viaggi, reizen, noreply`;

/** A name with one of these is that of a chain, and not of one of its hotels. */
export const CHAIN_WORDS = 'hotels, hoteles, hotéis, resorts, hostels, group, rewards';

export const STREET_WORDS = `street, st, road, rd, avenue, ave, av, avda, lane, drive, way, square
  boulevard, blvd, bd, highway, place, rue, quai, chemin, allée, route, calle, carrer, avenida, paseo
  plaza, carretera, rua, praça, largo, travessa, estrada, via, viale, piazza, corso, vicolo`;

export const PERSON_TITLES = `m, mr, mrs, ms, miss, mstr, mx, dr, prof, hr, herr, herrn, frau, mme, mlle
  monsieur, madame, sr, sra, srta, señor, señora, senhor, senhora, sig, sig ra, signor, signora, dhr
  mevr, mw, heer, meneer, mevrouw, cliente, client`;

export const PASSENGER_TYPES = `adult, adults, adt, child, chd, infant, youth, senior, erwachsener
  erwachsene, kind, adulte, enfant, adulto, adulta, niño, criança, bambino, volwassene`;

/** The only words of a person's name that may be in lower case. */
export const NAME_PARTICLES = `van, von, de, der, den, ter, ten, te, zu, da, das, do, dos, di, del
  della, la, le, du, y, e, i, d, al, el, bin, ben`;

export const GREETINGS = `moin, servus, grüß gott, guten morgen, guten abend, good morning, good afternoon, kia ora
  grüezi, estimado a, prezado a, caro a, dear, hi, hello, hallo, guten tag, liebe, lieber, sehr geehrter
  sehr geehrte, bonjour, cher, chère, hola, estimado, estimada, olá, caro, cara, oi, prezado, prezada
  gentile, ciao, buongiorno, beste, geachte, hoi, hej, hei, kære, kjære, witaj, dobrý den, kedves
  tisztelt, sayın, sevgili, merhaba`;

/** Words of sentences, buttons and fares. No name of a person, station or stay contains one. */
export const SENTENCE_WORDS = `you, your, we, our, us, is, are, was, has, have, been, be, this, that
  it, please, thank, thanks, with, not, now, here, click, view, manage, change, changes, add, book
  choose, select, see, get, print, download, show, find, contact, modify, cancel, confirmed
  confirmation, cancelled, canceled, booking, booked, reservation, reserved, details, information
  policy, terms, conditions, price, total, payment, paid, ticket, tickets, fare, class, economy
  business, standard, direct, nonstop, duration, included, free, only, customer, member, team
  receipt, manager, regards, sincerely, website, online, app, card, carte, karte, tarjeta, cartão, costo, overview, summary, amenities, policies, rules, directions, hosted
  übersicht,  ticketing, informatie, informationen, informations, información, informações
  informazioni, sie, ihr, ihre, ihren, ihrer, dein, deine, wir, uns, ist, sind, wurde, wird
  hat, bitte, danke, dank, für, mit, nicht, jetzt, hier, bestätigt, bestätigung, storniert, buchung
  buchungsbestätigung, reservierung, reservierungsbestätigung, klasse, preis, freut, erwartet
  umstieg, umstiege, dauer, direkt, kunde, ausgewähltes, vous, votre, vos, nous, notre, sont, été
  merci, pour, avec, confirmé, confirmée, annulée, classe, prix, billet, durée, correspondance
  voir, gérer, tu, tus, su, sus, está, ha, sido, gracias, por, con, confirmada, confirmado
  confirmación, cancelada, reserva, clase, precio, billete, turista, estándar, directo, duración, ver, sua
  seu, foi, gerenciar, gerir, alterar, gestionar, gestisci, verwalten, ändern, beheren, wijzigen
  obrigado, obrigada, confirmação, preço, bilhete, tua, tuo, stata, grazie, confermata
  conferma, cancellata, prenotazione, prezzo, biglietto, durata, diretto, cambio, je, jouw, uw, wij
  zijn, bedankt, voor, bevestigd, bevestiging, geannuleerd, boeking, reservering, prijs, overstap
  boekingsbevestiging`;

/** Words that offer baggage or exclude it, as opposed to stating an allowance. */
export const SALES_WORDS = `add, buy, purchase, can, if, want, need, extra, additional, fee, excess
  upgrade, hinzufügen, buchen, können, ajouter, ajoutez, acheter, añadir, añade, comprar, adicionar
  adicione, aggiungi, acquista, toevoegen, voeg, koop`;
