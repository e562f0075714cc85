import type { WordList } from '../../lexicon/types';

export const nonFoods: WordList = `natal, páscoa, consoada, carnaval, são joão, aniversário, casamento,
  férias, feriado, fim de semana, segunda, terça, quinta, sexta, sábado, feira, primavera, outono,
  época, chuva, calor, aldeia, cidade, bairro, país, terra, ilha, roça, sítio, fazenda, interior,
  quintal, horta, praia, mercado, loja, restaurante, tasca, boteco, bar, padaria, barraca, igreja,
  quermesse, escritório, trabalho, serviço, escola, faculdade, república, rua, paragem, despensa,
  aula, curso, turma, livro, caderno, página, vídeo, canal, áudio, mensagem, recado, lista, teste,
  tentativa, ideia, nome, história, problema, truque, segredo, dinheiro, preço, dieta, médico,
  academia, treino, plantão, vida, mundo, povo, senhor, senhora, cliente, convidado, visita,
  árvore, infância, ocasião, tradição, saudade, vontade, fome, pressa, preguiça, paciência, início,
  sobremesa, entrada, petisco, ceia, marmita, cardápio, ementa, versão, metro, momento, encomenda,
  comida, semestre, pré treino, reunião, ciência, romaria, batizado, quaresma, vindima, colheita,
  matança, serra, sertão, litoral, norte, sul, região, estado, vila, rio, barco, pescador, pastor,
  caiçara, colega, chefe, patroa, freguês, freguesa, aluno, ouvinte, seguidor, programa, episódio,
  comentário, pergunta, palavra, nutricionista, caloria, hospital, trânsito, viagem, guerra,
  lembrança, costume, moda, culpa, gripe, ressaca, lancheira, sacola, folga, safra`;
