import type { Guide } from '../../guide';

export const safety: Guide = {
  title: 'Segurança e atendimento',
  summary: 'Volte bem para casa, mantenha a nota',
  actionLabel: 'Criar lembrete de revisão',
  body: `
## Dois minutos antes de sair
- Pneus calibrados e sem cortes
- Freios firmes e todas as luzes acendendo
- Celular no suporte, com instruções por voz
- Alguém sabe onde você roda e a que horas volta

Na rua, deixe três segundos de distância do veículo da frente, e mais na chuva. Só leia ofertas e
use o Netlane parado. Na moto, afivele o capacete, saia do ponto cego de ônibus e caminhões e
cuidado com faixa pintada molhada. Nenhuma promoção paga uma semana sem trabalhar.

## Pare antes de cansar
Faça uma pausa mais ou menos a cada duas horas. Olho pesado, errar a entrada ou não lembrar das
últimas quadras quer dizer que o turno acabou. Café e energético não substituem o sono. Decida a
hora de parar antes de começar e cumpra, mesmo sem bater a meta.

## Cuide de você
Confirme o nome do passageiro antes de destravar a porta. À noite, pare em lugar iluminado, com
espaço para sair, e leve pouco dinheiro. Se o local parecer estranho, vá embora e avise pelo
aplicativo. Em um assalto, não reaja. Celular se compra outro, e um backup exportado traz seus
registros de volta.

## Conheça os golpes
- Confira o Pix no aplicativo do seu banco. Comprovante pode ser falso ou só agendado
- Nunca passe senha ou código a quem liga dizendo ser do suporte
- Recebeu um Pix por engano? Use a opção de devolver da própria transação, nunca outra chave
- Recuse corrida por fora: sem registro, você fica sem a cobertura da plataforma

## Depois de um acidente
1. Saia da pista, se puder, e sinalize o local.
2. Se houver feridos, chame o socorro. Não mova a vítima nem tire o capacete dela.
3. Fotografe os veículos, as placas e a rua.
4. Anote os dados do outro condutor e o telefone de uma testemunha.
5. Faça o boletim de ocorrência, avise a plataforma e o seguro, e procure um médico mesmo sem dor.

## Conquiste a nota
Cumprimente pelo nome, dirija com suavidade e mantenha o veículo limpo. Confira o número do
pedido, leve as bebidas em pé e leia as observações antes de chegar. Se for atrasar, mande uma
mensagem curta: o cliente perdoa a demora mais fácil do que o silêncio. Se alguém se exaltar,
responda pouco e com educação, e conte logo ao suporte o que aconteceu.

Com passageiros, pergunte se há um caminho preferido e olhe o banco de trás antes de a pessoa se
afastar. Devolver um celular esquecido toma uma hora do seu dia.
`,
};
