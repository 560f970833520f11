import type { Guide } from '../../guide';

export const earnings: Guide = {
  title: 'Cómo ganar más',
  summary: 'Horas pico y mejores viajes',
  actionLabel: 'Evaluar un viaje',
  body: `
## Cuenta el viaje completo
La oferta muestra lo que recibes, no lo que te cuesta. Suma el camino hasta la recogida, la espera
y el regreso, si vas a terminar lejos del siguiente pedido.

> ### Ejemplo
> Tu costo es de $2 por km. Una oferta paga $52 por 6 km y 20 minutos: te quedan $40, o **$120 por
> hora**. Otra paga $100 por 20 km y 40 minutos: te quedan $60, o **$90 por hora**. La oferta más
> pequeña es la mejor.

## Fija un mínimo antes de salir
Tienes pocos segundos para decidir, así que haz las cuentas en casa. Prueba algunas ofertas
típicas en Evaluar viaje y quédate con dos números: lo mínimo que aceptas por km y lo mínimo por
viaje.

- Conoce tu costo por km
- Sube tu mínimo cuando hay mucho trabajo y bájalo cuando hay poco
- Cuenta la espera en el restaurante
- Revisa si la tasa de aceptación afecta tus beneficios antes de rechazar mucho

Esperar también cuesta. Si pasas media hora sin aceptar nada, tu mínimo es muy alto para esa hora
o ese lugar.

## Trabaja en las horas pico
Los pedidos se juntan a la hora de comer y de cenar. Los viajes, a la entrada y la salida del
trabajo, las noches del fin de semana y al terminar los eventos. Los días de pago y la lluvia
suben ambos, aunque la lluvia también te frena y aumenta el riesgo.

Dos turnos cortos en hora pico suelen dejar más que uno largo que cruza la tarde sin movimiento.
Cada ciudad tiene su ritmo, así que prueba un cambio durante dos semanas. Informes te muestra tu
mejor día. Descansa en el más flojo.

## Usa más de una aplicación
Deja dos encendidas mientras esperas. Cuando aceptes en una, pausa la otra y vuelve a activarla
cerca del destino. Así llenas los huecos sin retrasar a nadie. Llevar pedidos de dos aplicaciones
en direcciones opuestas es la forma más rápida de perder calificación y cuenta.

Anota cada ingreso en su plataforma. En un mes verás cuál merece tus mejores horas.

## Haz la cuenta de los bonos
Divide el bono entre los viajes extra que exige. $200 por 5 viajes más de lo normal suman $40 a
cada uno. Los mismos $200 por 20 viajes suman solo $10, y eso no arregla una mala oferta. Tampoco
cruces la ciudad por una tarifa dinámica: suele acabarse antes de que llegues, y el combustible lo
pagas tú.
`,
};
