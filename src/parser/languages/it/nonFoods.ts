import type { WordList } from '../../lexicon/types';

export const nonFoods: WordList = `natale, pasqua, pasquetta, capodanno, vigilia, carnevale, ferragosto,
  compleanno, matrimonio, vacanza, weekend, primavera, autunno, stagione, serata, giornata,
  pomeriggio, paese, città, quartiere, valle, isola, campagna, montagna, orto, giardino, rifugio,
  spiaggia, mercato, negozio, supermercato, ristorante, trattoria, osteria, bar, macellaio, chiesa,
  ufficio, scuola, mensa, università, strada, cucina, dispensa, corso, lezione, squadra, sagra,
  libro, quaderno, ricettario, pagina, video, canale, puntata, messaggio, vocale, promemoria,
  appunto, lista, prova, tentativo, idea, nome, storia, problema, trucco, segreto, soldi, prezzo,
  dieta, medico, palestra, turno, vita, gente, famiglia, signora, cliente, ospite, adulto, albero,
  epoca, occasione, tradizione, ricordo, voglia, fame, fretta, pazienza, merenda, colazione,
  antipasto, contorno, menù, versione, metro, momento, specialità, parti, roba, spesa, patrono,
  battesimo, quaresima, vendemmia, raccolto, caccia, pastore, pescatore, contadino, malga, baita,
  masseria, cascina, barca, lago, collina, provincia, regione, zona, nord, sud, confine, dialetto,
  parola, domanda, commento, ascoltatore, collega, capo, cuoco, allievo, ragazzo, bambino, gemello,
  dietologa, nutrizionista, proteina, caloria, allenamento, partita, ospedale, tangenziale,
  traffico, treno, viaggio, guerra, infanzia, ripiano, modo, colpa, erasmus, raffreddore, esame,
  estati, cassetta`;
