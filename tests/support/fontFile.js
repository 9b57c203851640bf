export default 'font.ttf';
