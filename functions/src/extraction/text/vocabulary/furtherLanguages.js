// The commonest labels and topic words in Swedish, Danish, Norwegian, Finnish, Polish, Czech,
// Hungarian and Turkish, by the kinds of `labels.js` and `topics.js`.

export const FURTHER_LABELS = {
  departure: `avgång, avresa, afgang, afrejse, avgang, avreise, lähtö, odjazd, odjazdu, wylot, odjezd
    odlet, indulás, kalkış`,
  arrival: 'ankomst, saapuminen, przyjazd, przyjazdu, przylot, příjezd, přílet, érkezés, varış',
  outbound: 'utresa, udrejse, utreise, menomatka, odaút, gidiş',
  return: 'hemresa, återresa, hjemrejse, hjemreise, paluumatka, powrót, zpět, visszaút, dönüş',
  flight: 'flyg, flygnummer, flynummer, lento, lotu, rejs, letu, járat, járatszám, uçuş',
  train: 'tåg, tog, juna, pociąg, vlak, vonat',
  seat: `plats, sittplats, plads, sæde, plass, paikka, istumapaikka, miejsce, miejsca, místo
    sedadlo, sedadla, hely, ülőhely, koltuk`,
  coach: 'vagn, vogn, vaunu, vůz, kocsi',
  checkIn: `incheckning, indtjekning, innsjekking, innsjekk, sisäänkirjautuminen, zameldowanie
    bejelentkezés, giriş`,
  checkOut: `utcheckning, udtjekning, utsjekking, utsjekk, uloskirjautuminen, wymeldowanie, wyjazd
    kijelentkezés, çıkış`,
  reference: `bokningsreferens, bokningsnummer, reservationsnummer, bookingnummer, bestillingsnummer
    bestillingsreferanse, referansenummer, varausnumero, varaustunnus, numer rezerwacji
    kod rezerwacji, číslo rezervace, rezervační kód, foglalási kód, foglalási szám, rezervasyon kodu
    rezervasyon numarası`,
  booking: 'bokning, bestilling, varaus, rezerwacja, rezervace, foglalás, rezervasyon',
  ticket: 'biljett, billett, bilet, jízdenka, jízdenka č',
  traveler: `resenär, resenärer, passagerare, rejsende, passagerer, gæst, passasjer, passasjerer
    gjest, matkustaja, matkustajat, pasażer, pasażerowie, podróżny, cestující, utas, utasok, yolcu
    yolcular`,
  name: 'namn, navn, nimi, imię i nazwisko, jméno, név, neve, adı soyadı',
  date: 'dato, päivämäärä, tarih',
  unrelatedTime: 'restid, rejsetid, reisetid, beszállás, biniş',
  other: 'spår, raide, peron, nástupiště, vágány, pris, hinta, cena',
  filler: 'numer, číslo, bilgileri',
};

export const FURTHER_TOPICS = {
  flight: 'flyg, flygning, flyvning, flyreise, lento, lotu, wylot, odlet, járat, uçuş',
  train: 'tåg, snabbtåg, tog, juna, vaunu, pociąg, vlak, vonat',
  hotel: `hotell, hotelli, natt, nätter, nætter, netter, dubbelrum, værelse, vistelse, ophold, opphold
    utcheckning, huone, pokój, nocleg, pobyt, pokoj, ubytování, szoba, szállás, otel, konaklama`,
  car: 'hyrbil, biluthyrning, lejebil, biludlejning, leiebil, vuokra auto, wynajem, araç kiralama',
};
