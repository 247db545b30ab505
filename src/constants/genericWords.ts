/**
 * Words that name no project or topic, alone or in a compound. The Federal Fiscal Court rejected
 * occasions of this kind (BFH IV R 81/96).
 */
export const GENERIC_WORDS = `
  essen mittag abend frühstück kaffee kuchen trinken imbiss umtrunk getränk bewirtung einladung
  restaurant verpflegung lunch dinner breakfast brunch coffee drink meal food hospitality
  entertainment entertain
  gespräch besprechung treffen termin austausch sitzung unterredung besuch runde abstimmung beratung
  diskussion meeting meet talk chat discussion conversation visit appointment catch exchange
  kunde klient mandant mandat partner freund lieferant interessent kollege mitarbeiter team gast
  auftraggeber dienstleister client customer supplier vendor prospect colleague associate guest
  geschäft geschäftlich beruflich betrieblich dienstlich arbeit firma firmen business work
  akquise akquisition akquirierung gewinnung bindung pflege pflegen kontakt beziehung anbahnung
  betreuung vertrieb verkauf kennenlern kennen lernen netzwerk info information hintergrund gedanke
  erfahrung meinung fach fachlich zusammenarbeit thema themen sache angelegenheit frage zweck anlass
  network sale relation relationship contact acquisition retention care development building intro
  introduction introductory topic matter purpose get know
  neu erst bestand stamm allgemein divers verschieden sonstig aktuell gemeinsam potenziell
  potentiell möglich new general various misc miscellaneous potential prospective existing informal
  kurz gut weiter nächste laufend regelmäßig veranlasst besprechen dank schön projekt schritt
  quick regular ongoing next discuss follow thank project step stuff biz
`;

/** Words that count only when they stand alone. */
export const FILLER_WORDS = `
  der die das den dem des ein eine einem einen einer eines mein meinem meinen meiner unser unsere
  unserem unseren unserer und oder mit zum zur zu für von vom im am beim bei in über wegen zwecks
  unter m u wg lfd bzgl allg div etc usw
  a an the my our and or with w for of to at on about re up you
`;
