import type { Guide } from '../../guide';

export const gettingStarted: Guide = {
  title: 'Primeiros passos',
  summary: 'Documentos, MEI e a primeira semana',
  actionLabel: 'Lançar um ganho',
  body: `
## Deixe os documentos em dia
Para dirigir ou pilotar ganhando dinheiro, a CNH precisa da observação **EAR** (Exerce Atividade
Remunerada). Quem inclui é o Detran do seu estado, depois de uma avaliação psicológica. Separe
também o documento do veículo licenciado e uma conta no seu nome.

Para motofrete, a Lei 12.009/2009 pede 21 anos, dois anos de categoria A, curso, colete refletivo,
mata-cachorro e antena corta-pipa. As cidades têm regras próprias e a lei vinha mudando em 2026,
então confirme no Detran antes de gastar.

Cadastre os vencimentos como lembretes na aba Veículo. Documento vencido pode bloquear sua conta
de um dia para o outro.

## Abra o MEI de graça
Motoristas e entregadores de aplicativo podem se registrar como MEI sem pagar nada, no Portal do
Empreendedor. Desconfie de site que cobra pela abertura e de boleto que chega por mensagem.

- Pague o DAS até o dia 20 de cada mês. São 5% do salário mínimo, mais um pequeno imposto fixo
- Entregue a declaração anual (DASN-SIMEI) até 31 de maio, mesmo sem faturamento
- Confira no portal o valor do DAS e o teto de faturamento deste ano
- Cadastre o DAS em Custos fixos, para ele entrar sozinho nos seus gastos

## Compre só o necessário
Comece com um suporte de celular firme, carregador e garrafa de água. Quem entrega precisa de bag
e capa de chuva. Na moto, capacete certificado e luvas vêm antes de tudo. Se tem seguro, pergunte
se ele cobre trabalho por aplicativo.

Não financie veículo para um trabalho que você ainda não testou. Espere ter um mês de registros.

## Escolha duas plataformas
Pergunte a quem roda na sua região quais aplicativos tocam mais. Aprenda um primeiro e deixe o
outro para as horas fracas. Compare o que cada um mostra antes do aceite e quando faz o repasse.

A semana da Uber começa na segunda, às 4h. Se você roda de madrugada, ajuste **Meu dia termina
às** nos Ajustes.

## A primeira semana
1. Faça turnos curtos, de dia, em bairros que você conhece.
2. Lance cada ganho e cada gasto na hora.
3. Anote as horas e os quilômetros no fim do dia.
4. No domingo, olhe o saldo, não o faturamento.

> ### Exemplo
> Você faturou R$&nbsp;1.200 em 40 horas, o que parece R$&nbsp;30 por hora. Gastou R$&nbsp;250 de combustível,
> R$&nbsp;90 de comida e R$&nbsp;60 de manutenção. Sobraram R$&nbsp;800, ou **R$&nbsp;20 por hora**.

É esse segundo número que você compara com outros trabalhos e tenta melhorar na semana seguinte.
Aproveite o domingo para exportar um backup nos Ajustes e guardar fora do celular.
`,
};
