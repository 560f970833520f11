import type { Guide } from '../../guide';

export const banks: Guide = {
  title: 'Bancos digitais',
  summary: 'Pare de pagar tarifa',
  actionLabel: 'Dividir os ganhos de hoje',
  body: `
## Descubra quanto você paga
Quem roda movimenta pouco dinheiro muitas vezes, então tarifa por operação pesa mais do que
parece. Abra o extrato do mês passado e a tela de repasses das plataformas, e some:

- O pacote mensal da conta e a anuidade do cartão
- As taxas para antecipar repasses
- Os saques e a taxa da maquininha
- Os juros do cheque especial

> ### Exemplo
> Um pacote de R$&nbsp;30 e quatro saques de R$&nbsp;6,50 dão R$&nbsp;56 por mês. Com uma conta gratuita e Pix no
> lugar do saque, você economiza **R$&nbsp;672 por ano**.

## Procure uma conta sem tarifa
Todo banco é obrigado a oferecer à pessoa física os **serviços essenciais** de graça (Resolução
3.919/2010). Você pode pedir a troca do seu pacote por eles.

Entre as contas digitais, Inter, Nubank e PicPay não cobravam mensalidade em outubro de 2025. São
exemplos, não indicações: leia a tabela de tarifas atual. Veja quanto custa o saque e se dá para
falar com uma pessoa quando o cartão bloqueia no sábado à noite. Na conta PJ do MEI as tarifas
podem ser outras, inclusive as do Pix.

## Veja se o dinheiro tem garantia
Se o banco quebrar, o FGC cobre até R$&nbsp;250.000 por pessoa em cada conglomerado financeiro. O saldo
de **conta de pagamento** fica separado do dinheiro da empresa, mas não tem cobertura do FGC.
Pergunte qual é o tipo da sua conta e onde ficam aplicadas as suas reservas, e confira o limite
atual no site do FGC.

## Separe as partes
O dinheiro do pneu parece sobra quando está tudo no mesmo saldo. Use uma conta para o trabalho e
outra para a casa. Se o banco tem caixinhas ou cofrinhos, dê a eles os nomes da aba Divisão.

1. No fim do dia, abra a Divisão.
2. Deixe a parte do combustível na conta do trabalho.
3. Guarde manutenção, INSS ou MEI, férias e reserva, cada uma no seu lugar.
4. Faça um Pix do lucro para a conta de casa.

Na divisão padrão, um dia de R$&nbsp;200 dá R$&nbsp;50 para combustível, R$&nbsp;20 para manutenção, R$&nbsp;10 para o
MEI, R$&nbsp;10 para férias e R$&nbsp;20 para a reserva. Os outros R$&nbsp;90 são seus.

## Proteja o celular de trabalho
Ele passa o dia desbloqueado e à vista. Coloque uma senha própria no aplicativo do banco, reduza o
limite do Pix e deixe a reserva em uma conta que não esteja no celular de trabalho.
`,
};
