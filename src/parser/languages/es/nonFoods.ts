import type { WordList } from '../../lexicon/types';

export const nonFoods: WordList = `navidad, nochebuena, nochevieja, pascua, cuaresma, carnaval,
  cumpleaños, boda, vacaciones, fin de semana, finde, lunes, martes, miércoles, jueves, viernes,
  sábado, primavera, otoño, mediodía, lluvia, calor, pueblo, ciudad, barrio, país, tierra, isla,
  campo, huerta, huerto, rancho, sierra, costa, playa, mercado, tienda, restaurante, bar, puesto,
  iglesia, oficina, trabajo, colegio, escuela, universidad, calle, despensa, clase, curso, taller,
  grupo, feria, libro, cuaderno, libreta, recetario, página, vídeo, video, canal, audio, mensaje,
  voz, lista, intento, idea, nombre, historia, problema, truco, secreto, dinero, plata, precio,
  dieta, médico, gimnasio, turno, vida, mundo, señor, señora, alumno, cliente, invitado, visita,
  árbol, época, temporada, ocasión, tradición, costumbre, recuerdo, antojo, ganas, hambre, prisa,
  paciencia, postre, merienda, almuerzo, aperitivo, entrante, menú, versión, metro, primera, toque,
  invento, santo, patrón, romería, velorio, bautizo, posada, cosecha, matanza, norte, sur,
  provincia, región, capital, valle, montaña, río, puerto, finca, chacra, granja, patio, fonda,
  cantina, comedor, hotel, hospital, guardia, clínica, doctor, doctora, nutricionista, caloría,
  entreno, equipo, profesor, profe, maestra, don, jefe, compañero, muchacho, sobrino, bebé,
  seguidor, oyente, radio, programa, capítulo, comentario, pregunta, palabra, apunte, tanda,
  concurso, premio, guerra, infancia, viaje, coche, carro, camión, tráfico, barco, pescador,
  pastor, luz, apagón, resaca, gripe, verdad, culpa, estilo, vianda, cesta, excursión, lonchera`;
