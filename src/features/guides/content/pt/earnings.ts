import type { Guide } from '../../guide';

export const earnings: Guide = {
  title: 'Como ganhar mais',
  summary: 'Horários de pico e corridas melhores',
  actionLabel: 'Avaliar uma corrida',
  body: `
## Conte a viagem inteira
A oferta mostra quanto você recebe, não quanto ela custa. Some a ida até a coleta, a espera e a
volta, se você for terminar longe do próximo pedido.

> ### Exemplo
> Seu custo é R$&nbsp;0,50 por km. Uma oferta paga R$&nbsp;13 por 6 km e 20 minutos: sobram R$&nbsp;10, ou
> **R$&nbsp;30 por hora**. Outra paga R$&nbsp;24 por 20 km e 40 minutos: sobram R$&nbsp;14, ou **R$&nbsp;21 por
> hora**. A oferta menor é a melhor.

## Defina um mínimo antes de sair
Você tem poucos segundos para decidir, então faça a conta em casa. Teste algumas ofertas comuns em
Avaliar corrida e guarde dois números: o mínimo que você aceita por km e o mínimo por corrida.

- Saiba o seu custo por km
- Suba o mínimo quando estiver tocando muito e baixe quando estiver fraco
- Conte a espera no restaurante
- Veja se a taxa de aceitação mexe nas suas vantagens antes de recusar muito

Ficar parado também custa. Se você passa meia hora sem aceitar nada, o mínimo está alto demais
para aquele horário ou lugar.

## Trabalhe nos picos
As entregas se concentram no almoço e no jantar. As corridas, na ida e na volta do trabalho, nas
noites de fim de semana e na saída de eventos. Começo de mês e chuva aumentam as duas, mas a chuva
também atrasa e traz mais risco.

Dois turnos curtos nos picos costumam deixar mais do que um turno longo que atravessa a tarde
parada. Cada cidade tem seu ritmo, então teste uma mudança por duas semanas. Os Relatórios mostram
seu melhor dia da semana. Tire a folga no mais fraco.

## Use mais de um aplicativo
Deixe dois ligados enquanto espera. Aceitou em um, pause o outro e religue perto do destino. Assim
você preenche os buracos sem atrasar ninguém. Levar pedidos de dois aplicativos para lados opostos
é o jeito mais rápido de perder nota e conta.

Lance cada ganho na plataforma certa. Em um mês você vai ver qual delas merece suas melhores
horas.

## Faça a conta das promoções
Divida o bônus pelas corridas a mais que ele exige. R$&nbsp;40 por 5 corridas além do normal são R$&nbsp;8
em cada uma. Os mesmos R$&nbsp;40 por 20 corridas são só R$&nbsp;2, o que não salva oferta ruim. E não
atravesse a cidade atrás do dinâmico: ele costuma sumir antes de você chegar, e o combustível é
por sua conta.

No fim da semana, compare o saldo por hora com o da semana anterior. Se ele subiu, mantenha a
mudança.
`,
};
