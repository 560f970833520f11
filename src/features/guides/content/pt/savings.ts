import type { Guide } from '../../guide';

export const savings: Guide = {
  title: 'Economia no dia a dia',
  summary: 'Comida, combustível e internet',
  actionLabel: 'Ver para onde vai o dinheiro',
  body: `
## Gasto pequeno se repete
Para ganhar mais é preciso rodar mais, e rodar custa. Já o que você economiza fica inteiro no
bolso. Lance todos os gastos por uma semana, até o cafezinho. Depois abra os Relatórios e comece
pela maior categoria que dá para mudar.

## Leve marmita
Faça um pouco a mais no jantar e leve em bolsa térmica com gelo, longe dos pedidos dos clientes.
Encha uma garrafa grande antes de sair. Compre fruta e biscoito no mercado, não no posto.

> ### Exemplo
> Almoço e bebida na rua custam R$&nbsp;28. De casa, saem por R$&nbsp;10. Levando quatro dias por semana,
> você economiza R$&nbsp;72 por semana, ou **R$&nbsp;3.600 em 50 semanas**.

Coma antes do pico. Parar no meio dele custa o lanche e as melhores ofertas do dia.

## Pague só a internet que usa
Veja nos ajustes do celular quanto você gastou no mês passado antes de escolher um plano.
Aplicativo de corrida e mapa gastam pouco perto de vídeo.

- Baixe mapas, músicas e podcasts no Wi-Fi
- Desligue o download automático nos grupos de mensagem
- Deixe as atualizações e o envio de fotos só para o Wi-Fi
- Compare pré-pago e controle, mas olhe primeiro a cobertura: sem sinal, não toca

## Gaste menos combustível
Acelere aos poucos, olhe longe e deixe o veículo rolar até o sinal fechado. Desligue o motor
enquanto espera. Calibre toda semana, com os pneus frios. Abasteça em um posto de confiança que já
fique no seu caminho.

Em veículo flex, o etanol costuma compensar quando custa menos de 70% do preço da gasolina. Se a
gasolina estiver a R$&nbsp;6,00, por exemplo, ele vale a pena abaixo de R$&nbsp;4,20. Meça um tanque de cada
para saber a conta do seu motor.

## Revise antes de quebrar
O anda e para conta como uso severo. Siga esse plano no manual do proprietário, que vale mais do
que estas referências:

- Óleo de moto pequena: até 6.000 km ou seis meses, e antes disso no uso pesado
- Corrente: lubrifique a cada 500 km e depois da chuva, e confira a cada 1.000 km
- Óleo de carro: de 8.000 a 12.000 km, ou uma vez por ano
- Fluido de freio do carro: a cada 2 ou 3 anos

Uma quebra custa o conserto e os dias parado. Crie um lembrete com repetição para cada item, e o
próximo aparece quando você concluir o atual.

Na oficina, peça o orçamento antes do serviço e registre o valor no histórico. Na próxima vez,
você já sabe quanto pagou e quanto a peça durou.
`,
};
