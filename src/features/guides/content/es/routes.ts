import type { Guide } from '../../guide';

export const routes: Guide = {
  title: 'Rutas y navegación',
  summary: 'Menos kilómetros en vacío',
  actionLabel: 'Anotar horas y distancia',
  body: `
## Cuenta los kilómetros en vacío
El camino hasta la recogida, el regreso y cada vuelta a la manzana casi nunca se pagan. Aun así,
gastan el mismo combustible y las mismas llantas que un viaje.

Pon en cero el cuentakilómetros parcial al salir de casa. Por la noche, compáralo con la distancia
que pagaron las aplicaciones. La diferencia es tu recorrido en vacío, el costo más fácil de
recortar.

> ### Ejemplo
> Recorres 150 km y te pagan 90, así que 60 son en vacío. A $2 por km, te cuestan $120 al día. Si
> los bajas a 40 km, ahorras $40 al día, o **$960 en 24 días de trabajo**.

## Espera detenido y en buen lugar
Dar vueltas rara vez trae un viaje más rápido. Elige un lugar permitido e iluminado, apaga el
motor y deja que el trabajo llegue.

- Para repartir, espera entre varios restaurantes y no frente a uno solo
- Con pasajeros, empieza cerca de las viviendas por la mañana y de las oficinas por la tarde
- En un partido o concierto, quédate a una cuadra, del lado por donde sale el tráfico
- Ten tres lugares en mente y pasa al más cercano tras 15 minutos sin ofertas

Si un viaje te deja lejos y la zona es segura, espera unos minutos antes de volver. Guarda el
filtro de destino para ese regreso y para el camino a casa.

## Descarga el mapa
Con wifi, guarda el mapa de toda tu zona de trabajo. La navegación sigue funcionando donde se cae
la señal y gasta menos datos. El tráfico en vivo sí necesita conexión.

Activa las indicaciones por voz y elige el tipo de vehículo correcto. Mira la ruta completa antes
de arrancar: bastan diez segundos para notar un peaje, un retorno lejano o un atajo por una zona
que no conoces.

## Junta pedidos solo si van de paso
Un segundo pedido conviene cuando las recogidas están cerca y las entregas quedan en la misma
dirección. Compara el pago extra con los kilómetros y los minutos extra. Si la comida del primer
cliente llega fría, la calificación te cuesta más de lo que paga el pedido.

## Conoce bien una zona
El mapa no sabe qué centro comercial toma diez minutos a pie, qué cocina siempre se atrasa ni
dónde puedes parar sin multa. Trabaja en los mismos barrios hasta saberlo. Anota tu distancia cada
día y sigue tu saldo por km en Informes: si sube, tus rutas están mejorando.
`,
};
