import type { WordList } from '../../lexicon/types';

export const nonFoods: WordList = `silvester, advent, heiligabend, fasching, karneval, geburtstag,
  hochzeit, urlaub, ferien, feierabend, feier, party, montag, dienstag, mittwoch, donnerstag,
  freitag, samstag, frühling, sommer, herbst, winter, januar, februar, märz, april, mai, juni,
  juli, august, september, oktober, november, dezember, saison, nachmittag, wetter, regen, dorf,
  stadt, land, heimat, insel, hof, garten, wald, alm, hütte, markt, laden, supermarkt, restaurant,
  wirtshaus, bäcker, metzger, kirche, büro, arbeit, schule, kita, kantine, uni, studium, wg, haus,
  hause, küche, keller, kurs, verein, militär, buch, kochbuch, heft, zettel, video, kanal, folge,
  nachricht, liste, protokoll, versuch, idee, name, geschichte, problem, trick, geheimnis, geld,
  preis, diät, arzt, training, sport, leben, welt, kollege, gast, besuch, baum, kindheit,
  tradition, lust, hunger, geduld, anfang, nachtisch, vorspeise, mittagessen, abendessen, gericht,
  variante, version, klassiker, sorte, sache, meter, klick, million, geschmack, gefühl, ding, plan,
  heim, kekssorte, wochenplan, pause, lager, klassenlager, chilbi, kirmes, kerwa, kirtag, taufe,
  beerdigung, gaststätte, gasthaus, kneipe, beiz, beisl, mensa, hotel, station, dienst, baustelle,
  chef, lehrling, kunde, kind, zwilling, hörer, sendung, kommentar, frage, wort, dialekt, eintrag,
  protein, kalorie, krankenhaus, krieg, gegend, region, tal, berg, küste, see, norden, süden,
  osten, westen, grenze, ernte, jagd, jäger, bauer, fach, pfennig, zug, auto, stau, faust, zahn,
  zähne, hut, handschuh, fastenzeit, erkältung, fasnacht, frost, fernseher, angelverein, stockwerk`;
