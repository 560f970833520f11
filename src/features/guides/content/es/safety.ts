import type { Guide } from '../../guide';

export const safety: Guide = {
  title: 'Seguridad y servicio',
  summary: 'Vuelve a salvo y cuida tu calificación',
  actionLabel: 'Crear un recordatorio',
  body: `
## Dos minutos antes de salir
- Las llantas tienen aire y no tienen cortes
- Los frenos están firmes y todas las luces encienden
- El teléfono va en su soporte, con indicaciones por voz
- Alguien sabe por dónde andas y a qué hora terminas

En la calle, deja tres segundos con el vehículo de adelante, y más si llueve. Lee las ofertas y
usa Netlane solo cuando estés detenido. En moto, abróchate el casco, sal de los puntos ciegos y
cuídate de la pintura mojada. Ningún bono paga una semana sin trabajar.

## Para antes de cansarte
Bájate y descansa más o menos cada dos horas. Si te pesan los ojos, te pasas de una salida o no
recuerdas las últimas cuadras, el turno terminó. El café y la música no reemplazan el sueño.
Decide a qué hora acabas antes de empezar y cúmplelo, aunque no llegues a la meta.

## Cuídate
Confirma el nombre del pasajero antes de abrir. De noche, detente bajo una luz, con espacio para
salir, y lleva poco efectivo. Si una recogida te da mala espina, vete y repórtalo en la
aplicación. En un asalto, entrega todo. El teléfono se repone, y un respaldo exportado te devuelve
tus registros.

## Conoce las estafas
- Nunca des tu contraseña ni un código a quien llame diciendo que es de soporte
- Confirma cada transferencia en la aplicación de tu banco, no en la pantalla del cliente
- No hagas depósitos ni recargas, ni compres tarjetas de regalo por encargo
- No aceptes viajes por fuera: sin registro, pierdes la cobertura de la plataforma

## Después de un choque
1. Sal del tráfico si puedes y enciende las luces de emergencia.
2. Si hay heridos, llama a emergencias. No los muevas ni les quites el casco.
3. Fotografía los vehículos, las placas y la calle.
4. Anota los datos del otro conductor y el teléfono de un testigo.
5. Avisa ese mismo día a la plataforma y al seguro, y ve al médico aunque te sientas bien.

## Gánate la calificación
Saluda por el nombre, conduce con suavidad y mantén limpio el vehículo. Revisa el número de
pedido, lleva las bebidas derechas y lee las instrucciones antes de llegar. Si te atrasas, manda
un mensaje corto: la gente perdona antes la demora que el silencio. Si alguien se enoja, responde
poco y con respeto, y cuéntale enseguida a soporte lo que pasó.

Si llevas pasajeros, pregunta si prefieren alguna ruta y mira el asiento trasero antes de que se
alejen. Devolver un teléfono olvidado te quita una hora.
`,
};
