import type { Guide } from '../../guide';

export const routes: Guide = {
  title: 'Rotas e navegação',
  summary: 'Menos quilômetros rodando vazio',
  actionLabel: 'Anotar horas e distância',
  body: `
## Conte o quilômetro vazio
A ida até a coleta, a volta e cada giro no quarteirão quase nunca são pagos. Mesmo assim, gastam o
mesmo combustível e o mesmo pneu de uma corrida.

Zere o hodômetro parcial ao sair de casa. À noite, compare com a distância que os aplicativos
pagaram. A diferença é o seu quilômetro vazio, o custo mais fácil de cortar.

> ### Exemplo
> Você roda 150 km e só 90 são pagos, então 60 são vazios. A R$&nbsp;0,50 por km, eles custam R$&nbsp;30 por
> dia. Baixando para 40 km, você economiza R$&nbsp;10 por dia, ou **R$&nbsp;240 em 24 dias de trabalho**.

## Espere parado, no lugar certo
Ficar rodando raramente faz tocar mais cedo. Escolha um ponto permitido e iluminado, desligue o
motor e deixe a chamada vir até você.

- Nas entregas, fique entre vários restaurantes, não na porta de um só
- Com passageiros, comece perto dos bairros residenciais de manhã e dos escritórios no fim da
  tarde
- Em jogo ou show, pare a uma quadra, do lado por onde o trânsito escoa
- Tenha três pontos na cabeça e vá para o mais próximo depois de 15 minutos sem chamada

Se uma corrida levou você para longe, espere alguns minutos por lá antes de voltar batendo lata,
desde que o lugar seja seguro. Guarde o filtro de destino para essa volta e para o caminho de
casa.

## Baixe o mapa
No Wi-Fi, salve o mapa de toda a sua área de trabalho. A navegação continua onde o sinal cai e
gasta menos internet. O trânsito ao vivo ainda precisa de conexão.

Ative as instruções por voz e marque o tipo certo de veículo. Veja o trajeto inteiro antes de
sair: dez segundos bastam para notar um pedágio, um retorno distante ou um atalho por uma área que
você não conhece. Na dúvida, fique na avenida.

## Só agrupe o que está no caminho
Um segundo pedido compensa quando as coletas são próximas e as entregas ficam na mesma direção.
Compare o valor a mais com os quilômetros e os minutos a mais. Se a comida do primeiro cliente
chegar fria, a avaliação custa mais do que o pedido paga.

## Conheça bem uma região
O mapa não sabe qual shopping toma dez minutos a pé, qual cozinha sempre atrasa nem qual portaria
demora. Rode nos mesmos bairros até saber. Anote a distância todo dia e acompanhe o saldo por km
em Relatórios: se ele sobe, suas rotas estão melhorando.
`,
};
